/**
 * Copies the time of each photo's latest edit to `lastUsedAt` of its LUT. Call it when a LUT
 * chooser opens and before edits are discarded. Recording at each tap instead would fill Recent
 * with every LUT that was only tried, and reorder the cards under the finger.
 */
export async function recordLutUsage({ database }) {
  const fieldsById = {};
  for (const { lutId, updatedAt } of database.editSettings.getAll()) {
    const latest = fieldsById[lutId] ?? database.luts.get(lutId);
    // ISO timestamps in UTC compare as strings.
    if (latest && updatedAt > (latest.lastUsedAt ?? ""))
      fieldsById[lutId] = { lastUsedAt: updatedAt };
  }
  if (Object.keys(fieldsById).length > 0) await database.luts.patch(fieldsById);
}
