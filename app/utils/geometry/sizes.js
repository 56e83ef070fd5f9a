/** Scales `size` to whole pixels. */
export function scaleSize({ width, height }, scale) {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Scales `size` by the smallest of `scales`, and never enlarges it. */
export function reduceSize(size, ...scales) {
  return scaleSize(size, Math.min(1, ...scales));
}

/** Returns the largest scale at which `size` fits in `bounds`. */
export function getFitScale(size, bounds) {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Returns the rectangle of `size` when it is letterboxed in `bounds`. */
export function getFitRect(size, bounds) {
  const scale = getFitScale(size, bounds);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}

/** Rounds `rect` to device pixels. An image drawn between pixels is resampled, and looks soft. */
export function alignToPixels(rect, pixelRatio) {
  const { width, height } = scaleSize(rect, pixelRatio);
  return {
    x: Math.round(rect.x * pixelRatio) / pixelRatio,
    y: Math.round(rect.y * pixelRatio) / pixelRatio,
    width: width / pixelRatio,
    height: height / pixelRatio,
  };
}

export function getLongEdge({ width, height }) {
  return Math.max(width, height);
}

/** Returns the side of the square of equal area. Blur radii follow it, so they suit a panorama. */
export function getMeanEdge({ width, height }) {
  return Math.sqrt(width * height);
}
