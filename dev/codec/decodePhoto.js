import { BYTES_PER_PIXEL, encodeBitmapHeader } from "../../app/utils/bitmap/bitmapHeader";
import { CodedError } from "../../app/utils/CodedError";
import { createLocalWritable, getLocalFile } from "../files/localFiles";
import { ADOBE_RGB, convertToSrgb } from "./colorSpaces";
import { createCanvasContext } from "./createCanvasContext";
import { decodeSource } from "./decodeSource";

const STRIP_ROW_COUNT = 1024;

function intersectRegion(region, image) {
  const x = Math.max(0, region.x);
  const y = Math.max(0, region.y);
  const width = Math.min(image.width, region.x + region.width) - x;
  const height = Math.min(image.height, region.y + region.height) - y;
  if (width > 0 && height > 0) return { x, y, width, height };
  throw new CodedError("ERR_PHOTO_DECODE", `region ${JSON.stringify(region)} is outside the photo`);
}

function drawOnWhite(image, region, maxSize) {
  const scale = Math.min(1, maxSize / Math.max(region.width, region.height));
  const width = Math.max(1, Math.round(region.width * scale));
  const height = Math.max(1, Math.round(region.height * scale));
  const context = createCanvasContext({ width, height });
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingEnabled = scale < 1;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, region.x, region.y, region.width, region.height, 0, 0, width, height);
  return context;
}

function swapRedAndBlue(pixels) {
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const red = pixels[offset];
    pixels[offset] = pixels[offset + 2];
    pixels[offset + 2] = red;
  }
}

async function writeBitmap(outputUri, context, colorSpace) {
  const { width, height } = context.canvas;
  try {
    const writable = await createLocalWritable(outputUri);
    await writable.write(encodeBitmapHeader({ width, height }));
    for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
      const { data } = context.getImageData(0, top, width, Math.min(STRIP_ROW_COUNT, height - top));
      if (colorSpace) convertToSrgb(data, colorSpace);
      swapRedAndBlue(data);
      await writable.write(data);
    }
    await writable.close();
  } catch (error) {
    throw new CodedError("ERR_FILE_WRITE", `Failed to write outputUri ${outputUri}: ${error}`);
  }
}

export async function decodePhoto({ sourceUri, outputUri, maxSize, region, assumeAdobeRgb }) {
  const { image, colorSpace } = await decodeSource(await getLocalFile(sourceUri));
  try {
    const { width: sourceWidth, height: sourceHeight } = image;
    const bounds = region ?? { x: 0, y: 0, width: sourceWidth, height: sourceHeight };
    const context = drawOnWhite(image, intersectRegion(bounds, image), maxSize ?? Infinity);
    await writeBitmap(outputUri, context, assumeAdobeRgb ? ADOBE_RGB : colorSpace);
    return {
      width: context.canvas.width,
      height: context.canvas.height,
      sourceWidth,
      sourceHeight,
    };
  } finally {
    image.close();
  }
}
