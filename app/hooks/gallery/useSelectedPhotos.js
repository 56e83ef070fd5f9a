import { useMemo } from "react";
import { useRecords } from "../useRecords";

export function useSelectedPhotos() {
  const photos = useRecords("photos");
  return useMemo(() => photos.filter((photo) => photo.selected), [photos]);
}
