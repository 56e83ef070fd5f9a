import { useRef } from "react";
import { ScrollView } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import FilterChip from "./FilterChip";
import styles from "./FilterChipRow.styles";

// Where the selected chip starts when the row opens. The three fixed filters start before it.
const SELECTED_CHIP_OFFSET = 160;

export default function FilterChipRow({ filters, selectedKey, onSelect }) {
  const { haptics } = useRuntime().services;
  const scrollViewRef = useRef(null);

  function selectFilter(key) {
    haptics.playSelection();
    onSelect(key);
  }

  function handleChipLayout(key, { x }) {
    if (key !== selectedKey || x <= SELECTED_CHIP_OFFSET) return;
    scrollViewRef.current?.scrollTo({ x: x - SELECTED_CHIP_OFFSET, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {filters.map(({ key, label, icon }) => (
        <FilterChip
          key={key}
          role="radio"
          aria-checked={key === selectedKey}
          isSelected={key === selectedKey}
          icon={icon}
          label={label}
          onPress={() => selectFilter(key)}
          onLayout={({ nativeEvent }) => handleChipLayout(key, nativeEvent.layout)}
        />
      ))}
    </ScrollView>
  );
}
