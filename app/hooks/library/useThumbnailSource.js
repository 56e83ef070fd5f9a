import { useMemo } from "react";
import { listSourcePhotos } from "../../operations/edits/listSourcePhotos";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { useRecord } from "../useRecord";
import { useRuntime } from "../useRuntime";

/**
 * Returns the `{ photo, settings }` on which LUTs are shown: those of `photoId`, or else of the
 * latest edited or first photo. `photo` is null when the gallery is empty.
 */
export function useThumbnailSource(photoId) {
  const runtime = useRuntime();
  const sourceId = useMemo(
    () => photoId ?? listSourcePhotos(runtime)[0]?.photo.id,
    [photoId, runtime],
  );
  const photo = useRecord("photos", sourceId);
  const settings = useRecord("editSettings", photo?.settingsId) ?? NEUTRAL_VALUES;
  return { photo, settings };
}
