import { BYTES_PER_PIXEL } from "../bitmap/bitmapHeader";
import { getLongEdge, reduceSize } from "../geometry/sizes";

// Android counts space that is reserved for the system as available.
const RESERVED_BYTE_COUNT = 50e6;
// Typical of a detailed photo at quality 90.
const ENCODED_BYTES_PER_PIXEL = 0.4;

/** Returns the size of `photo` once its long edge is limited to `maxSize`, which may be null. */
export function getOutputSize(photo, maxSize) {
  return reduceSize(photo, (maxSize ?? Infinity) / getLongEdge(photo));
}

export function getOutputPixelCount(photo, maxSize) {
  const { width, height } = getOutputSize(photo, maxSize);
  return width * height;
}

/** The free space that one photo needs: its decoded and rendered bitmaps exist at the same time. */
export function getWorkingByteCount(photo, maxSize) {
  return 2 * getOutputPixelCount(photo, maxSize) * BYTES_PER_PIXEL + RESERVED_BYTE_COUNT;
}

export function estimateJobByteCount(photos, maxSize) {
  const pixelCount = photos.reduce(
    (total, photo) => total + getOutputPixelCount(photo, maxSize),
    0,
  );
  return (
    pixelCount * ENCODED_BYTES_PER_PIXEL +
    Math.max(...photos.map((photo) => getWorkingByteCount(photo, maxSize)))
  );
}
