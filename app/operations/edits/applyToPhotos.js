import { formatCount } from "../../utils/text/formatCount";
import { saveEditValues } from "./saveEditValues";

/** Saves `valuesByPhotoId` in one write and confirms it, with an Undo that restores those keys. */
export async function applyToPhotos(runtime, valuesByPhotoId) {
  const { photos, editSettings } = runtime.database;
  const nextValues = {};
  const previousValues = {};
  for (const [photoId, values] of Object.entries(valuesByPhotoId)) {
    const settings = editSettings.get(photos.get(photoId)?.settingsId);
    if (!settings) continue;
    nextValues[settings.id] = values;
    previousValues[settings.id] = Object.fromEntries(
      Object.keys(values).map((key) => [key, settings[key]]),
    );
  }

  await saveEditValues(runtime, nextValues);
  const photoCount = Object.keys(nextValues).length;
  runtime.messages.showConfirmation(`Applied to ${formatCount(photoCount, "photo")}`, {
    onUndo: () => saveEditValues(runtime, previousValues),
  });
}
