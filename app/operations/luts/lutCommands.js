import { DEFAULT_INPUT_SPACE_KEY } from "../../utils/color/inputSpaces";
import { formatCount } from "../../utils/text/formatCount";

export function renameLut({ database }, lutId, name) {
  return database.luts.patch({ [lutId]: { name } });
}

export function setLutFavorite({ database }, lutId, isFavorite) {
  return database.luts.patch({ [lutId]: { isFavorite } });
}

/** Records the space that the user says a LUT was made for, and adapts the LUT to it. */
export function setLutInputSpace({ database }, lutId, inputSpace) {
  return database.luts.patch({ [lutId]: { inputSpace, intendedInputSpace: inputSpace } });
}

/** Turns the conversion of photos to each LUT's intended input space on or off. */
export function setLutsAdapted({ database }, luts, isAdapted) {
  const entries = luts.map(({ id, intendedInputSpace }) => [
    id,
    { inputSpace: isAdapted ? intendedInputSpace : DEFAULT_INPUT_SPACE_KEY },
  ]);
  return database.luts.patch(Object.fromEntries(entries));
}

/** Adapts many LUTs in one step, with a confirmation that offers Undo. */
export function adaptLuts(runtime, luts) {
  runtime.messages.showConfirmation(`${formatCount(luts.length, "LUT")} adapted`, {
    onUndo: () => setLutsAdapted(runtime, luts, false),
  });
  return setLutsAdapted(runtime, luts, true);
}
