import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { runInForeground } from "../../utils/async/runInForeground";
import { getMedianLuminance } from "../../utils/color/getMedianLuminance";
import { getAdjustment } from "../../utils/edit/adjustments";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { roundToStep } from "../../utils/edit/rangeValues";

const MAX_CORRECTION_EV = 2;
const SAMPLE_SIZE = 128;

/**
 * Returns a Map from photo id to the exposure that gives it the median luminance of `source`, a
 * `{ photo, values }`, within 2 EV of the source's exposure. An unreadable photo is left out.
 */
export async function matchBrightness(runtime, { source, photos, signal, onProgress }) {
  const exposuresByPhotoId = new Map();
  const sourceLuminance = await measureLuminance(runtime, source.photo);
  const yieldWhenDue = createTimeSlicer();

  for (const [index, photo] of photos.entries()) {
    if (signal.aborted || sourceLuminance === null) break;
    const luminance = await measureLuminance(runtime, photo);
    if (luminance !== null) {
      const correctionEv = Math.max(
        -MAX_CORRECTION_EV,
        Math.min(MAX_CORRECTION_EV, Math.log2(sourceLuminance / luminance)),
      );
      exposuresByPhotoId.set(
        photo.id,
        roundToStep(source.values.exposureEv + correctionEv, getAdjustment("exposureEv")),
      );
    }
    onProgress(index + 1);
    await yieldWhenDue();
  }
  return exposuresByPhotoId;
}

function measureLuminance({ services, renderer }, photo) {
  const request = { photo, values: NEUTRAL_VALUES, lut: null, maxSize: SAMPLE_SIZE };
  return runInForeground(services.system, () => renderer.readProxyPixels(request)).then(
    ({ pixels }) => getMedianLuminance(pixels),
    () => null,
  );
}
