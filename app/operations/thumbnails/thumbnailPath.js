import { ADJUSTMENTS } from "../../utils/edit/adjustments";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";

// Increment when the pipeline's output changes, so that earlier files are not shown.
const PIPELINE_VERSION = 1;

/** Each variant has its own file limit, so browsing LUT cards never evicts the gallery's tiles. */
export const THUMBNAIL_VARIANTS = {
  tile: { directory: "thumbnails/tiles", shortEdge: 480, maxFileCount: 1000 },
  card: { directory: "thumbnails/cards", shortEdge: 256, maxFileCount: 700 },
};

export function getPhotoPrefix(variant, photoId) {
  return `${THUMBNAIL_VARIANTS[variant].directory}/${photoId}.`;
}

/** Returns a path in the cache directory that names everything on which the pixels depend. */
export function getThumbnailPath({ photo, values, lut, variant }) {
  const effectiveValues = lut ? values : { ...values, intensity: NEUTRAL_VALUES.intensity };
  const fields = [
    PIPELINE_VERSION,
    photo?.proxyPath.replace(/\W/g, "-"),
    lut?.id,
    lut?.inputSpace,
    ...ADJUSTMENTS.map(({ key }) => effectiveValues[key]),
  ];
  return `${getPhotoPrefix(variant, photo?.id ?? "sample")}${fields.join("_")}.jpg`;
}
