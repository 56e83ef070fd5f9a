import { useSelectedPhotos } from "../gallery/useSelectedPhotos";
import { useRecord } from "../useRecord";
import { useRecords } from "../useRecords";

/** Returns the sets of photos that can be exported, each `{ value, label, photos }`. */
export function useExportScopes({ currentPhotoId, remainingPhotoIds }) {
  const allPhotos = useRecords("photos");
  const selectedPhotos = useSelectedPhotos();
  const currentPhoto = useRecord("photos", currentPhotoId);

  if (remainingPhotoIds) {
    const photos = allPhotos.filter((photo) => remainingPhotoIds.includes(photo.id));
    return [{ value: "remaining", label: "Not exported", photos }];
  }

  const scopes = currentPhoto
    ? [{ value: "current", label: "This photo", photos: [currentPhoto] }]
    : [];
  if (selectedPhotos.length > 0) {
    scopes.push({
      value: "selected",
      label: `${selectedPhotos.length} selected`,
      photos: selectedPhotos,
    });
  } else if (allPhotos.length > 1 || !currentPhoto) {
    scopes.push({ value: "all", label: `All ${allPhotos.length}`, photos: allPhotos });
  }
  return scopes;
}
