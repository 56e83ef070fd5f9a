/** Returns a 2D sRGB context in main memory, where no GPU texture limit applies. */
export function createCanvasContext({ width, height }) {
  return new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
}
