import { View } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./FilterChip.styles";

export default function FilterChip({ icon, label, isSelected = false, ...touchableProps }) {
  const color = isSelected ? "accent" : "textSecondary";
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={label ? 14 : 18} color={color} />}
        {label && (
          <AppText
            variant="value"
            color={color}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
