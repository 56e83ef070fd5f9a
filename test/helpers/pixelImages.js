/** Returns an opaque RGBA image `{ width, height, pixels }` of the colors `getColor(x, y)`. */
export function createPixelImage(width, height, getColor) {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) pixels.set(getColor(x, y), (y * width + x) * 4);
  }
  return { width, height, pixels };
}

export function getPixel({ width, pixels }, x, y) {
  const offset = (y * width + x) * 4;
  return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
}

export const createGray = (level) => [level, level, level];

/** A dark gradient with one white lamp, identical at every size that is a multiple of 48 × 32. */
export function createLampImage(width, height) {
  return createPixelImage(width, height, (x, y) => {
    const [u, v] = [(x + 0.5) / width, (y + 0.5) / height];
    const isLamp = Math.abs(u - 0.5) < 1 / 24 && Math.abs(v - 0.5) < 1 / 16;
    return isLamp ? createGray(255) : [20, Math.round(15 + 40 * v), Math.round(20 + 70 * u)];
  });
}

/** Averages each block of `factor` × `factor` pixels. */
export function reduceImage(image, factor) {
  return createPixelImage(image.width / factor, image.height / factor, (x, y) => {
    const block = Array.from({ length: factor ** 2 }, (_, index) =>
      getPixel(image, x * factor + (index % factor), y * factor + Math.floor(index / factor)),
    );
    return [0, 1, 2].map((channel) =>
      Math.round(block.reduce((sum, color) => sum + color[channel], 0) / block.length),
    );
  });
}

/** Returns the mean and maximum difference of the color channels, in 8-bit steps. */
export function getImageDifference(first, second) {
  let sum = 0;
  let max = 0;
  first.pixels.forEach((value, index) => {
    const difference = Math.abs(value - second.pixels[index]);
    sum += difference;
    max = Math.max(max, difference);
  });
  return { mean: sum / (first.width * first.height * 3), max };
}

/** Returns the largest channel difference between two lists of colors. */
export function getMaxColorError(actualColors, expectedColors) {
  const expected = expectedColors.flat();
  return Math.max(...actualColors.flat().map((value, index) => Math.abs(value - expected[index])));
}
