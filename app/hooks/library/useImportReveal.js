import { useChangeEffect } from "./useChangeEffect";
import { useLibraryState } from "./useLibraryState";

/** Scrolls the library's list of `items` to the LUTs of an import when that import ends. */
export function useImportReveal(listRef, items) {
  const lutId = useLibraryState((state) => state.firstImportedLutId);

  useChangeEffect(lutId, () => {
    const rowIndex = items.findIndex((item) => item.luts?.some(({ id }) => id === lutId));
    // The item before a pack's first row is its header.
    if (rowIndex > 0) listRef.current?.scrollToIndex({ index: rowIndex - 1, animated: false });
  });
}
