import { createEditSettings } from "../edits/createEditSettings";
import { saveEditValues } from "../edits/saveEditValues";

/** Restores the references between collections, which are written one key at a time. */
export async function repairEditSettings(runtime) {
  const { photos, editSettings, luts } = runtime.database;

  const photosWithoutSettings = photos
    .getAll()
    .filter((photo) => !editSettings.get(photo.settingsId));
  if (photosWithoutSettings.length > 0)
    await editSettings.add(photosWithoutSettings.map(createEditSettings));

  const referencedIds = new Set(photos.getAll().map((photo) => photo.settingsId));
  const orphans = editSettings.getAll().filter(({ id }) => !referencedIds.has(id));
  if (orphans.length > 0) await editSettings.remove(orphans.map(({ id }) => id));

  const withUnknownLut = editSettings.getAll().filter(({ lutId }) => lutId && !luts.get(lutId));
  if (withUnknownLut.length > 0) {
    await saveEditValues(
      runtime,
      Object.fromEntries(withUnknownLut.map(({ id }) => [id, { lutId: null }])),
    );
  }
}
