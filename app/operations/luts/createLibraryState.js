import { createStore } from "zustand/vanilla";
import { ALL_FILTER } from "../../utils/lut/lutFilters";

/** The LUT library's state that is not stored. */
export function createLibraryState() {
  return {
    store: createStore(() => ({
      /** Shared by the library and every LUT chooser. */
      filterKey: ALL_FILTER.key,
      isGrid: false,
      isPicking: false,
      /** `{ doneCount, totalCount, isStopping, abortController }`. A scan has no total yet. */
      importTask: null,
      /** The ImportResult that waits for the user to read it. */
      importResult: null,
      /** The first LUT of the latest import, which the library scrolls to. */
      firstImportedLutId: null,
    })),
  };
}
