import { LUMINANCE_WEIGHTS } from "./lightGains";

const LINEAR_LEVELS = Float32Array.from({ length: 256 }, (_, level) => {
  const encoded = level / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
});

/** Returns the median linear-light luminance of RGBA `pixels`. It is never zero, so it can divide. */
export function getMedianLuminance(pixels) {
  const [redWeight, greenWeight, blueWeight] = LUMINANCE_WEIGHTS;
  const luminances = new Float32Array(pixels.length / 4);
  for (let index = 0, offset = 0; index < luminances.length; index += 1, offset += 4) {
    luminances[index] =
      redWeight * LINEAR_LEVELS[pixels[offset]] +
      greenWeight * LINEAR_LEVELS[pixels[offset + 1]] +
      blueWeight * LINEAR_LEVELS[pixels[offset + 2]];
  }
  return Math.max(LINEAR_LEVELS[1], luminances.sort()[Math.floor(luminances.length / 2)]);
}
