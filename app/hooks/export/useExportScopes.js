import { useSelectedPhotos } from "../gallery/useSelectedPhotos";
import { useRecord } from "../useRecord";
import { useRecords } from "../useRecords";

/** Returns the sets of photos that can be exported, each `{ value, label, photos }`. */
export function useExportScopes({ currentPhotoId, failedPhotoIds }) {
  const allPhotos = useRecords("photos");
  const selectedPhotos = useSelectedPhotos();
  const currentPhoto = useRecord("photos", currentPhotoId);

  if (failedPhotoIds) {
    const photos = allPhotos.filter((photo) => failedPhotoIds.includes(photo.id));
    return [{ value: "failed", label: "Not exported", photos }];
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
