import { useEffect, useMemo, useState } from "react";
import { selectLutFilter } from "../../operations/luts/libraryView";
import { recordLutUsage } from "../../operations/luts/recordLutUsage";
import { compareLuts } from "../../utils/lut/compareLuts";
import { ALL_FILTER, listLutFilters } from "../../utils/lut/lutFilters";
import { searchLuts } from "../../utils/lut/searchLuts";
import { useRecords } from "../useRecords";
import { useRuntime } from "../useRuntime";
import { useLibraryState } from "./useLibraryState";

/**
 * Filter and search for any LUT chooser. Show `luts`, and pass the whole result to LutFilterBar
 * and NoLutsFound. `listKey` changes whenever a list should return to its start.
 *
 * All choosers share the filter. A search covers the whole library and belongs to the caller;
 * `query` is null while there is none.
 */
export function useLutBrowser() {
  const runtime = useRuntime();
  const records = useRecords("luts");
  const filterKey = useLibraryState((state) => state.filterKey);
  const [typedQuery, setQuery] = useState(null);

  useEffect(() => {
    recordLutUsage(runtime);
  }, [runtime]);

  const allLuts = useMemo(() => [...records].sort(compareLuts), [records]);
  const filters = useMemo(() => listLutFilters(allLuts), [allLuts]);
  const hasImportedLuts = allLuts.some((lut) => !lut.isBuiltIn);
  const query = hasImportedLuts ? typedQuery : null;
  const isFilterApplied = hasImportedLuts && query === null;
  const filter = filters.find(({ key }) => isFilterApplied && key === filterKey) ?? ALL_FILTER;
  const luts = useMemo(
    () => searchLuts(filter.selectLuts(allLuts), query ?? ""),
    [allLuts, filter, query],
  );

  return {
    luts,
    listKey: `${filter.key}/${query ?? ""}`,
    hasImportedLuts,
    filters,
    filter,
    selectFilter: (key) => selectLutFilter(runtime, key),
    query,
    setQuery,
  };
}
