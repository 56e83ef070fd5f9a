/**
 * Merges `valuesBySettingsId` into the EditSettings records, in one storage write. Every edit goes
 * through here, so copied settings, presets and undo cannot bring a deleted LUT's id back.
 */
export function saveEditValues({ database }, valuesBySettingsId) {
  const updatedAt = new Date().toISOString();
  const fieldsById = {};
  for (const [settingsId, values] of Object.entries(valuesBySettingsId)) {
    fieldsById[settingsId] = { ...values, updatedAt };
    if (values.lutId && !database.luts.get(values.lutId)) fieldsById[settingsId].lutId = null;
  }
  return database.editSettings.patch(fieldsById);
}
