import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { formatCount } from "../../utils/text/formatCount";
import { clearLutIds } from "../edits/clearLutIds";

/** Returns the EditSettings, one for each photo, that use any of `luts`. */
export function listEditsUsingLuts({ database }, luts) {
  const lutIds = new Set(luts.map((lut) => lut.id));
  return database.editSettings.getAll().filter(({ lutId }) => lutIds.has(lutId));
}

/** Deletes `candidates`, except a built-in LUT, and sets the photos that used them to None. */
export async function deleteLuts(runtime, candidates) {
  const { database, renderer, messages } = runtime;
  const luts = candidates.filter((lut) => !lut.isBuiltIn);
  if (luts.length === 0) return;

  await database.luts.removeWithFiles(luts.map((lut) => lut.id));
  const edits = listEditsUsingLuts(runtime, luts);
  const summary = `${formatCount(luts.length, "LUT")} deleted`;
  if (edits.length > 0) {
    await clearLutIds(runtime, edits);
    const subject = formatCount(edits.length, "photo now has", "photos now have");
    messages.showAlert(`${summary}. ${subject} no LUT.`);
  } else {
    messages.showConfirmation(summary);
  }

  const yieldWhenDue = createTimeSlicer();
  for (const { id } of luts) {
    await renderer.deleteLutTexture(id);
    await yieldWhenDue();
  }
}
