import {
  BITMAP_HEADER_LENGTH,
  decodeBitmapHeader,
  encodeBitmapHeader,
} from "../../app/utils/bitmap/bitmapHeader";
import { createPixelImage, getPixel } from "./pixelImages";

function swapRedAndBlue(image) {
  return createPixelImage(image.width, image.height, (x, y) => getPixel(image, x, y).reverse());
}

export function encodeBitmapFile(image) {
  return Buffer.concat([encodeBitmapHeader(image), swapRedAndBlue(image).pixels]);
}

export function decodeBitmapFile(bytes) {
  return swapRedAndBlue({
    ...decodeBitmapHeader(bytes),
    pixels: bytes.subarray(BITMAP_HEADER_LENGTH),
  });
}
