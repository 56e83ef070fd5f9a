import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from "@shopify/react-native-skia";
import { BYTES_PER_PIXEL } from "../utils/bitmap/bitmapHeader";
import { CodedError } from "../utils/CodedError";
import { withDisposal } from "./withDisposal";

/** The smallest limit among supported phones. JavaScript cannot query the actual one. */
export const MAX_TEXTURE_SIZE = 4096;

export const SAMPLING = {
  nearest: { filter: FilterMode.Nearest, mipmap: MipmapMode.None },
  linear: { filter: FilterMode.Linear, mipmap: MipmapMode.None },
  mipmapped: { filter: FilterMode.Linear, mipmap: MipmapMode.Linear },
};

/** Bilinear sampling reads every pixel down to half size. Only smaller scales need mipmaps. */
export function getReductionSampling(scale) {
  return scale < 0.5 ? SAMPLING.mipmapped : SAMPLING.linear;
}

function createImageFromBytes(bytes, createImage) {
  // Data.fromBytes copies from the start of the underlying buffer, whatever the view's offset.
  const alignedBytes = bytes.byteOffset === 0 ? bytes : bytes.slice();
  const image = withDisposal((track) => createImage(track(Skia.Data.fromBytes(alignedBytes))));
  if (image === null) {
    throw new CodedError("ERR_PHOTO_DECODE", `Skia created no image from ${bytes.length} bytes`);
  }
  return image;
}

/** Creates a raster image, which any thread can draw. */
export function createRasterImage(pixels, { width, height }, colorType = ColorType.RGBA_8888) {
  const imageInfo = { width, height, colorType, alphaType: AlphaType.Opaque };
  return createImageFromBytes(pixels, (data) =>
    Skia.Image.MakeImage(imageInfo, data, width * BYTES_PER_PIXEL),
  );
}

export function decodeImage(bytes) {
  return createImageFromBytes(bytes, (data) => Skia.Image.MakeImageFromEncoded(data));
}

export function getImageRect(image) {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

export function createImageShader(image, { filter, mipmap }, matrix) {
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, mipmap, matrix);
}

/** Creates a bilinear shader in which `image` fills `rect`. */
export function createStretchedShader(image, { x, y, width, height }) {
  const matrix = Skia.Matrix()
    .translate(x, y)
    .scale(width / image.width(), height / image.height());
  return createImageShader(image, SAMPLING.linear, matrix);
}

/** Calls `draw` with the canvas transformed so that the pixels of `image` fill `rect`. */
export function drawIntoRect(canvas, image, { x = 0, y = 0, width, height }, draw) {
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(width / image.width(), height / image.height());
  draw();
  canvas.restore();
}
