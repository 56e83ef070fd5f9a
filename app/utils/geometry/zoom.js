// Gestures call these functions on the UI thread. The worklet transform does not hoist function
// declarations, so each is defined above its callers.

/**
 * Maps a point p of the preview box to `p * scale + (x, y)`.
 * @typedef {{ scale: number, x: number, y: number }} Zoom
 */

/**
 * The preview box, and the letterboxed photo in it at scale 1.
 * @typedef {{ boxSize: object, photoRect: object }} Frame
 */

export const UNZOOMED = { scale: 1, x: 0, y: 0 };
export const DOUBLE_TAP_SCALE = 2;
const MAX_SCALE = 8;

/** Centers an axis on which the photo is smaller than the box, and otherwise leaves no margin. */
function clampOffset(offset, photoStart, photoLength, boxLength) {
  "worklet";
  if (photoLength <= boxLength) return (boxLength - photoLength) / 2 - photoStart;
  return Math.min(-photoStart, Math.max(boxLength - photoLength - photoStart, offset));
}

export function clampZoom({ scale, x, y }, { boxSize, photoRect }) {
  "worklet";
  return {
    scale,
    x: clampOffset(x, photoRect.x * scale, photoRect.width * scale, boxSize.width),
    y: clampOffset(y, photoRect.y * scale, photoRect.height * scale, boxSize.height),
  };
}

/** Changes `zoom` to `targetScale`, within the limits, keeping the content under `point` there. */
export function zoomAroundPoint(zoom, targetScale, point, frame) {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, targetScale));
  const ratio = scale / zoom.scale;
  const x = point.x - (point.x - zoom.x) * ratio;
  const y = point.y - (point.y - zoom.y) * ratio;
  return clampZoom({ scale, x, y }, frame);
}

function getVisibleRange(photoStart, photoLength, boxLength, pixelCount) {
  const pixelsPerPoint = pixelCount / photoLength;
  const start = Math.max(0, Math.floor(-photoStart * pixelsPerPoint));
  const end = Math.min(pixelCount, Math.ceil((boxLength - photoStart) * pixelsPerPoint));
  return [start, end - start];
}

/** Returns the part of the photo that is in the box, in the whole pixels of `photoSize`. */
export function getVisibleRegion(zoom, { boxSize, photoRect }, photoSize) {
  const [x, width] = getVisibleRange(
    photoRect.x * zoom.scale + zoom.x,
    photoRect.width * zoom.scale,
    boxSize.width,
    photoSize.width,
  );
  const [y, height] = getVisibleRange(
    photoRect.y * zoom.scale + zoom.y,
    photoRect.height * zoom.scale,
    boxSize.height,
    photoSize.height,
  );
  return { x, y, width, height };
}
