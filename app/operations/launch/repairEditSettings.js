import { clearLutIds } from "../edits/clearLutIds";
import { createEditSettings } from "../edits/createEditSettings";
import { hasDeletedLut } from "../edits/hasDeletedLut";

/** Restores the references between collections, which are written one key at a time. */
export async function repairEditSettings(runtime) {
  const { photos, editSettings } = runtime.database;

  const photosWithoutSettings = photos
    .getAll()
    .filter((photo) => !editSettings.get(photo.settingsId));
  if (photosWithoutSettings.length > 0)
    await editSettings.add(photosWithoutSettings.map(createEditSettings));

  const referencedIds = new Set(photos.getAll().map((photo) => photo.settingsId));
  const orphans = editSettings.getAll().filter(({ id }) => !referencedIds.has(id));
  if (orphans.length > 0) await editSettings.remove(orphans.map(({ id }) => id));

  const withUnknownLut = editSettings.getAll().filter((edit) => hasDeletedLut(runtime, edit));
  if (withUnknownLut.length > 0) await clearLutIds(runtime, withUnknownLut);
}
