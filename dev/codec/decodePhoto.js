import { BYTES_PER_PIXEL, encodeBitmapHeader } from "../../app/utils/bitmap/bitmapHeader";
import { CodedError } from "../../app/utils/CodedError";
import { getLongEdge, reduceSize } from "../../app/utils/geometry/sizes";
import { getLocalFile } from "../files/localFiles";
import { withSyncFile } from "../files/syncFiles";
import { ADOBE_RGB, convertToSrgb } from "./colorSpaces";
import { createCanvasContext } from "./createCanvasContext";
import { decodeSource } from "./decodeSource";

const STRIP_ROW_COUNT = 128;

function intersectRegion(region, image) {
  const x = Math.max(0, region.x);
  const y = Math.max(0, region.y);
  const width = Math.min(image.width, region.x + region.width) - x;
  const height = Math.min(image.height, region.y + region.height) - y;
  if (width > 0 && height > 0) return { x, y, width, height };
  throw new CodedError("ERR_PHOTO_DECODE", `region ${JSON.stringify(region)} is outside the photo`);
}

/** Returns an ImageBitmap of `region` of `image`, at `size`. */
function resizeRegion(image, { x, y, width, height }, size) {
  const context = createCanvasContext(size);
  context.imageSmoothingEnabled = size.width < width;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, x, y, width, height, 0, 0, size.width, size.height);
  return context.canvas.transferToImageBitmap();
}

/** Fills `context` with the rows of `image` from `top`, flattened on white and in sRGB. */
function drawStrip(context, image, top, colorSpace) {
  const { width, height } = context.canvas;
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, -top);
  if (!colorSpace) return;
  const imageData = context.getImageData(0, 0, width, height);
  convertToSrgb(imageData.data, colorSpace);
  context.putImageData(imageData, 0, 0);
}

async function writeBitmap(file, image, colorSpace) {
  const { width, height } = image;
  const context = createCanvasContext({ width, height: STRIP_ROW_COUNT });
  const rowLength = width * BYTES_PER_PIXEL;
  const rows = new Uint8Array(rowLength * STRIP_ROW_COUNT);
  file.truncate(0);
  file.write(encodeBitmapHeader(image));
  for (let top = 0; top < height; top += STRIP_ROW_COUNT) {
    drawStrip(context, image, top, colorSpace);
    // A video frame is the only way to read a canvas in BGRA order.
    const frame = new VideoFrame(context.canvas, { timestamp: 0 });
    await frame.copyTo(rows, { format: "BGRA" });
    frame.close();
    file.write(rows.subarray(0, rowLength * (height - top)));
  }
}

export async function decodePhoto({ sourceUri, outputUri, maxSize, region, assumeAdobeRgb }) {
  const { image: source, colorSpace } = await decodeSource(await getLocalFile(sourceUri));
  const { width: sourceWidth, height: sourceHeight } = source;
  let image = source;
  try {
    const bounds = intersectRegion(
      region ?? { x: 0, y: 0, width: sourceWidth, height: sourceHeight },
      source,
    );
    const size = reduceSize(bounds, (maxSize ?? Infinity) / getLongEdge(bounds));
    if (region || maxSize) image = resizeRegion(source, bounds, size);
    await withSyncFile(outputUri, (file) =>
      writeBitmap(file, image, assumeAdobeRgb ? ADOBE_RGB : colorSpace),
    ).catch((error) => {
      throw new CodedError("ERR_FILE_WRITE", `Failed to write outputUri ${outputUri}: ${error}`);
    });
    return { ...size, sourceWidth, sourceHeight };
  } finally {
    image.close();
    source.close();
  }
}
