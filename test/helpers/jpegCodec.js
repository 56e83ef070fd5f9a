// Images are those of pixelImages.js. CanvasKit is called directly, so that tests that count the
// app's Skia objects do not count these.

const { CanvasKit } = globalThis;

function getImageInfo({ width, height }) {
  const { AlphaType, ColorSpace, ColorType } = CanvasKit;
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
    colorSpace: ColorSpace.SRGB,
  };
}

export function encodeJpegPixels({ pixels, ...size }, quality) {
  const image = CanvasKit.MakeImage(getImageInfo(size), pixels, size.width * 4);
  const bytes = new Uint8Array(image.encodeToBytes(CanvasKit.ImageFormat.JPEG, quality));
  image.delete();
  return bytes;
}

/** Returns `{ width, height, pixels }`, or null when `bytes` do not decode. */
export function decodeJpegPixels(bytes) {
  const image = CanvasKit.MakeImageFromEncoded(bytes);
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  const pixels = new Uint8Array(image.readPixels(0, 0, getImageInfo(size)));
  image.delete();
  return { ...size, pixels };
}
