/**
 * Copies the time of each of `edits` to `lastUsedAt` of its LUT. It runs when a LUT chooser opens,
 * because recording at each tap would fill Recent with every LUT that was only tried, and reorder
 * the cards under the finger.
 */
export async function recordLutUsage({ database }, edits = database.editSettings.getAll()) {
  const fieldsById = {};
  for (const { lutId, updatedAt } of edits) {
    const latest = fieldsById[lutId] ?? database.luts.get(lutId);
    // ISO timestamps in UTC compare as strings.
    if (latest && updatedAt > (latest.lastUsedAt ?? "")) {
      fieldsById[lutId] = { lastUsedAt: updatedAt };
    }
  }
  if (Object.keys(fieldsById).length > 0) await database.luts.patch(fieldsById);
}

/** Keeps the LUTs of a shoot in Recent after its photos are removed. */
export function recordUsageOnRemoval(database) {
  database.editSettings.store.subscribe(({ records }, previous) => {
    if (records.length < previous.records.length) recordLutUsage({ database }, previous.records);
  });
}
