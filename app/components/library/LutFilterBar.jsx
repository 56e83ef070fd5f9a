import { View } from "react-native";
import FilterChip from "./FilterChip";
import FilterChipRow from "./FilterChipRow";
import styles from "./LutFilterBar.styles";
import LutSearchField from "./LutSearchField";

/**
 * The filters of `browser`, a result of useLutBrowser, or its search field. Renders nothing while
 * the library holds only the starter.
 */
export default function LutFilterBar({ browser, onSearchFocus }) {
  const { hasImportedLuts, filters, filter, selectFilter, query, setQuery } = browser;

  if (!hasImportedLuts) return null;
  if (query !== null) {
    return (
      <LutSearchField
        query={query}
        onChange={setQuery}
        onFocus={onSearchFocus}
        onCancel={() => setQuery(null)}
      />
    );
  }
  return (
    <View style={styles.bar}>
      <FilterChip icon="search" aria-label="Search LUTs" onPress={() => setQuery("")} />
      <FilterChipRow filters={filters} selectedKey={filter.key} onSelect={selectFilter} />
    </View>
  );
}
