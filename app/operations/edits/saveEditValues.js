import { hasDeletedLut } from "./hasDeletedLut";

/**
 * Merges `valuesBySettingsId` into the EditSettings records, in one storage write. Every edit goes
 * through here, so copied settings, presets and undo cannot bring a deleted LUT's id back.
 */
export function saveEditValues(runtime, valuesBySettingsId) {
  const updatedAt = new Date().toISOString();
  const fieldsById = {};
  for (const [settingsId, values] of Object.entries(valuesBySettingsId)) {
    fieldsById[settingsId] = { ...values, updatedAt };
    if (hasDeletedLut(runtime, values)) fieldsById[settingsId].lutId = null;
  }
  return runtime.database.editSettings.patch(fieldsById);
}
