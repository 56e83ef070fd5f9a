import { useState } from "react";
import { compareLuts } from "../../utils/lut/compareLuts";
import { FAVORITES_FILTER, RECENT_FILTER } from "../../utils/lut/lutFilters";
import { useRuntime } from "../useRuntime";

export const MAX_COLUMN_COUNT = 4;

/** Favorites when there are enough to compare; otherwise recent and other LUTs, then None. */
function listInitialLutIds(records) {
  const luts = [...records].sort(compareLuts);
  const favorites = FAVORITES_FILTER.selectLuts(luts);
  const candidates =
    favorites.length > 1 ? favorites : [...favorites, ...RECENT_FILTER.selectLuts(luts), ...luts];
  const lutIds = [...new Set(candidates.map((lut) => lut.id))].slice(0, MAX_COLUMN_COUNT);
  return lutIds.length > 1 ? lutIds : [null, ...lutIds];
}

/** Holds the LUT id of each column. A null id is the column without a LUT. */
export function useComparedLuts() {
  const { database, messages, services } = useRuntime();
  const [lutIds, setLutIds] = useState(() => listInitialLutIds(database.luts.getAll()));

  function toggleLut(lutId) {
    services.haptics.playSelection();
    if (lutIds.includes(lutId)) {
      setLutIds(lutIds.filter((id) => id !== lutId));
      return;
    }
    if (lutIds.length === MAX_COLUMN_COUNT) messages.showConfirmation("Replaced the last column");
    setLutIds([...lutIds.slice(0, MAX_COLUMN_COUNT - 1), lutId]);
  }

  return { lutIds, toggleLut };
}
