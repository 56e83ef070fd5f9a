import { useMemo } from "react";
import { useLutBrowser } from "../library/useLutBrowser";

const NONE_CHOICE = { id: null, name: "None" };

export const getChoiceKey = (choice) => choice.id ?? "none";

/**
 * Returns `choices`, which are None and the LUTs of the chosen filter, or the results of a search.
 * `selectedIndex` is the index of `selectedLutId` among them, or -1.
 */
export function useLutChoices(selectedLutId) {
  const browser = useLutBrowser();
  const { luts, query } = browser;
  const choices = useMemo(() => (query ? luts : [NONE_CHOICE, ...luts]), [luts, query]);
  const selectedIndex = choices.findIndex(({ id }) => id === selectedLutId);
  return { browser, choices, selectedIndex };
}
