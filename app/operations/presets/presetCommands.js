import { createId } from "../../utils/createId";
import { pickEditValues } from "../../utils/edit/editValues";
import { commitEdit } from "../editor/editHistory";
import { hasDeletedLut } from "../edits/hasDeletedLut";

export const MAX_PRESET_COUNT = 100;

export async function savePreset({ database, messages }, name, settings) {
  await database.presets.add([
    {
      id: createId(),
      name,
      values: pickEditValues(settings),
      lutName: database.luts.get(settings.lutId)?.name ?? null,
      createdAt: new Date().toISOString(),
    },
  ]);
  messages.showConfirmation("Preset saved");
}

export function renamePreset({ database }, presetId, name) {
  return database.presets.patch({ [presetId]: { name } });
}

export function deletePreset({ database }, presetId) {
  return database.presets.remove([presetId]);
}

/** Applies `preset` in the editor, as one undo step. */
export function applyPreset(runtime, settingsId, { values }) {
  const isLutDeleted = hasDeletedLut(runtime, values);
  commitEdit(runtime, settingsId, values);
  runtime.messages.showConfirmation(
    isLutDeleted ? "Applied without the deleted LUT" : "Preset applied",
  );
}
