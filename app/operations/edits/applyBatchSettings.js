import { pickEditValues } from "../../utils/edit/editValues";
import { formatCount } from "../../utils/text/formatCount";
import { applyToPhotos } from "./applyToPhotos";
import { matchBrightness } from "./matchBrightness";

/**
 * Copies the `groupKeys` of `source.values` to `photos`. With `shouldMatchBrightness` it first
 * measures every photo, reporting to `onProgress`; aborting `signal` then changes nothing.
 */
export async function applyBatchSettings(runtime, { groupKeys, shouldMatchBrightness, ...batch }) {
  const { source, photos, signal } = batch;
  const valuesByPhotoId = Object.fromEntries(
    photos.map(({ id }) => [id, pickEditValues(source.values, groupKeys)]),
  );

  if (shouldMatchBrightness) {
    const exposuresByPhotoId = await matchBrightness(runtime, batch);
    if (signal.aborted) return;
    for (const [photoId, exposureEv] of exposuresByPhotoId)
      valuesByPhotoId[photoId].exposureEv = exposureEv;
    const unmatchedCount = photos.length - exposuresByPhotoId.size;
    if (unmatchedCount > 0) {
      runtime.messages.showAlert(
        `Brightness couldn’t be measured for ${formatCount(unmatchedCount, "photo")}. Set the exposure by hand.`,
      );
    }
  }
  await applyToPhotos(runtime, valuesByPhotoId);
}
