import { saveEditValues } from "./saveEditValues";

/** Sets the LUT of each of the EditSettings `edits` to None, in one storage write. */
export function clearLutIds(runtime, edits) {
  return saveEditValues(runtime, Object.fromEntries(edits.map(({ id }) => [id, { lutId: null }])));
}
