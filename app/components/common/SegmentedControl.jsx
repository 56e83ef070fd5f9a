import { View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import AppText from "./AppText";
import styles from "./SegmentedControl.styles";
import Touchable from "./Touchable";

/** `options` are `{ value, label, isDisabled }`. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange, isStretched = false }) {
  const { haptics } = useRuntime().services;

  function selectOption(option) {
    if (option.value === value) return;
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.outline} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => selectOption(option)}
            style={[styles.target, isStretched && styles.stretchedTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="value"
                color={isSelected ? "accent" : "textSecondary"}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
