import { BYTES_PER_PIXEL } from "../bitmap/bitmapHeader";

// A texture file is its pixels, then their description as JSON padded to TRAILER_LENGTH bytes.
// The description is last, so an interrupted write leaves none.
const TRAILER_LENGTH = 1024;
const FORMAT_VERSION = 1;

export function encodeTextureFile({ pixels, ...description }) {
  const trailer = JSON.stringify({ version: FORMAT_VERSION, description }).padEnd(TRAILER_LENGTH);
  const bytes = new Uint8Array(pixels.length + TRAILER_LENGTH);
  bytes.set(pixels);
  bytes.set(new TextEncoder().encode(trailer), pixels.length);
  return bytes;
}

/** Returns the packed texture, or null when `bytes` is damaged or has another format version. */
export function decodeTextureFile(bytes) {
  try {
    const trailer = new TextDecoder().decode(bytes.subarray(-TRAILER_LENGTH));
    const { version, description } = JSON.parse(trailer);
    const { width, height } = description.layout;
    const pixels = bytes.subarray(0, -TRAILER_LENGTH);
    const isValid =
      version === FORMAT_VERSION && pixels.length === width * height * BYTES_PER_PIXEL;
    return isValid ? { pixels, ...description } : null;
  } catch {
    return null;
  }
}
