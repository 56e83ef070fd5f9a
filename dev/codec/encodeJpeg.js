import {
  BITMAP_HEADER_LENGTH,
  BYTES_PER_PIXEL,
  decodeBitmapHeader,
} from "../../app/utils/bitmap/bitmapHeader";
import { CodedError } from "../../app/utils/CodedError";
import { writeLocalFile } from "../files/localFiles";
import { withSyncFile } from "../files/syncFiles";
import { createCanvasContext } from "./createCanvasContext";

function readNextBytes(file, length) {
  const bytes = new Uint8Array(length);
  if (file.read(bytes) < length) throw new Error(`The file ends before ${length} more bytes`);
  return bytes;
}

function readBitmapCanvas(file) {
  const size = decodeBitmapHeader(readNextBytes(file, BITMAP_HEADER_LENGTH));
  const pixels = readNextBytes(file, size.width * size.height * BYTES_PER_PIXEL);
  // A video frame takes BGRA pixels as they are. The browser's BMP decoder converts each one.
  const frame = new VideoFrame(pixels, {
    format: "BGRX",
    codedWidth: size.width,
    codedHeight: size.height,
    timestamp: 0,
    transfer: [pixels.buffer],
  });
  const context = createCanvasContext(size);
  context.drawImage(frame, 0, 0);
  frame.close();
  return context.canvas;
}

export async function encodeJpeg({ bitmapUri, outputUri, quality }) {
  try {
    const canvas = await withSyncFile(bitmapUri, readBitmapCanvas);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
    await writeLocalFile(outputUri, jpeg);
  } catch (error) {
    throw new CodedError("ERR_JPEG_ENCODE", `Failed to encode bitmapUri ${bitmapUri}: ${error}`);
  }
}
