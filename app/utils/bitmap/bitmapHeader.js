/**
 * Pixels travel between the decoder, the renderer and the encoders as BMP files with one layout:
 * a 54-byte header, then top-down rows of 8-bit sRGB in B, G, R, 255 order, without padding.
 */
export const BITMAP_HEADER_LENGTH = 54;
export const BYTES_PER_PIXEL = 4;

const SIGNATURE = 0x424d; // "BM"
const INFO_HEADER_LENGTH = 40;
const OFFSETS = {
  signature: 0,
  fileLength: 2,
  pixelOffset: 10,
  infoHeaderLength: 14,
  width: 18,
  height: 22,
  planeCount: 26,
  bitsPerPixel: 28,
  pixelByteLength: 34,
};

export function encodeBitmapHeader({ width, height }) {
  const header = new Uint8Array(BITMAP_HEADER_LENGTH);
  const view = new DataView(header.buffer);
  const pixelByteLength = width * height * BYTES_PER_PIXEL;
  view.setUint16(OFFSETS.signature, SIGNATURE);
  view.setUint32(OFFSETS.fileLength, BITMAP_HEADER_LENGTH + pixelByteLength, true);
  view.setUint32(OFFSETS.pixelOffset, BITMAP_HEADER_LENGTH, true);
  view.setUint32(OFFSETS.infoHeaderLength, INFO_HEADER_LENGTH, true);
  view.setInt32(OFFSETS.width, width, true);
  // A negative height declares top-down row order.
  view.setInt32(OFFSETS.height, -height, true);
  view.setUint16(OFFSETS.planeCount, 1, true);
  view.setUint16(OFFSETS.bitsPerPixel, BYTES_PER_PIXEL * 8, true);
  view.setUint32(OFFSETS.pixelByteLength, pixelByteLength, true);
  return header;
}

export function decodeBitmapHeader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, BITMAP_HEADER_LENGTH);
  return {
    width: view.getInt32(OFFSETS.width, true),
    height: -view.getInt32(OFFSETS.height, true),
  };
}
