import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { formatCount } from "../../utils/text/formatCount";

/** Removes the app's copies of `photos`, with their edits. The photo library is not touched. */
export async function removePhotos({ services, database, thumbnails, messages }, photos) {
  const { fileSystem } = services;
  const photoIds = photos.map((photo) => photo.id);

  await database.photos.removeWithFiles(photoIds);
  messages.showConfirmation(`Removed ${formatCount(photos.length, "photo")}`);
  await database.editSettings.remove(photos.map((photo) => photo.settingsId));
  const yieldWhenDue = createTimeSlicer();
  for (const { proxyPath } of photos) {
    await fileSystem.deleteEntry(fileSystem.getDocumentUri(proxyPath));
    await yieldWhenDue();
  }
  await thumbnails.deletePhotoThumbnails(photoIds);
}
