import { isAdaptable } from "../../utils/lut/adaptation";
import { ALL_FILTER } from "../../utils/lut/lutFilters";
import { formatCount } from "../../utils/text/formatCount";

/**
 * @typedef {object} ImportResult
 * @property {object[]} addedLuts
 * @property {{ name: string, reason: string }[]} failures
 * @property {number} skippedCount Files of other types in a directory or archive.
 * @property {number} cancelledCount LUTs that were found but not read, because of Cancel.
 */

/** Confirms an import in one line when there is nothing more to tell, and in a sheet otherwise. */
export function reportImportResult({ library, messages }, result) {
  const { addedLuts, failures, skippedCount, cancelledCount } = result;
  const omittedCount = failures.length + skippedCount + cancelledCount;
  if (addedLuts.length > 0) {
    library.store.setState({ filterKey: ALL_FILTER.key, firstImportedLutId: addedLuts[0].id });
  }
  if (addedLuts.length > 0 && omittedCount === 0 && !addedLuts.some(isAdaptable)) {
    messages.showConfirmation(`${formatCount(addedLuts.length, "LUT")} added`);
  } else {
    library.store.setState({ importResult: result });
  }
}

export function clearImportResult({ library }) {
  library.store.setState({ importResult: null });
}
