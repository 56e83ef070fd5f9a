import { useMemo, useState } from "react";
import { useRecords } from "../useRecords";

const NONE_CHOICE = { id: null, name: "None" };

export const getChoiceKey = (choice) => choice.id ?? "none";

/** Returns None, the starter and the user's LUTs, and the index of `selectedLutId` at mount. */
export function useLutChoices(selectedLutId) {
  const luts = useRecords("luts");
  const choices = useMemo(
    () => [NONE_CHOICE, ...[...luts].sort((first, second) => first.sortIndex - second.sortIndex)],
    [luts],
  );
  const [initialIndex] = useState(() => choices.findIndex(({ id }) => id === selectedLutId));
  return { choices, initialIndex, hasImportedLuts: luts.some((lut) => !lut.isBuiltIn) };
}
