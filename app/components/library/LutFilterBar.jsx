import { ScrollView, View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import FilterChip from "./FilterChip";
import styles from "./LutFilterBar.styles";
import LutSearchField from "./LutSearchField";

/**
 * The filters of `browser`, a result of useLutBrowser, or its search field. Renders nothing while
 * the library holds only the starter.
 */
export default function LutFilterBar({ browser }) {
  const { haptics } = useRuntime().services;
  const { filters, filter, query, setQuery } = browser;

  function selectFilter(key) {
    haptics.playSelection();
    browser.selectFilter(key);
  }

  if (!browser.hasImportedLuts) return null;
  if (query !== null) {
    return <LutSearchField query={query} onChange={setQuery} onCancel={() => setQuery(null)} />;
  }
  return (
    <View style={styles.bar}>
      <FilterChip icon="search" aria-label="Search LUTs" onPress={() => setQuery("")} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Filter"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        {filters.map(({ key, label, icon }) => (
          <FilterChip
            key={key}
            role="radio"
            aria-checked={key === filter.key}
            isSelected={key === filter.key}
            icon={icon}
            label={label}
            onPress={() => selectFilter(key)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
