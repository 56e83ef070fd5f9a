import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { CodedError } from "../utils/CodedError";
import { withFileHandle } from "../utils/files/withFileHandle";
import { deleteEntry, moveFile, openReader } from "./fileSystem";

const END_OF_IMAGE_MARKER = [0xff, 0xd9];

/** Android truncates `compress * 100`, which would turn 0.58 into quality 57. */
const TRUNCATION_MARGIN = 1e-6;

async function saveToCache(bitmapUri, quality) {
  const compress = Math.min(1, quality / 100 + TRUNCATION_MARGIN);
  const context = ImageManipulator.manipulate(bitmapUri);
  let image;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    return uri;
  } finally {
    // Each retains the full-size native bitmap until it is released or garbage collected.
    image?.release();
    context.release();
  }
}

function hasEndMarker(uri) {
  return withFileHandle(openReader(uri), async (reader) => {
    const { length } = END_OF_IMAGE_MARKER;
    const lastBytes = await reader.read(Math.max(0, reader.size - length), length);
    return END_OF_IMAGE_MARKER.every((byte, index) => lastBytes[index] === byte);
  });
}

/**
 * Encodes a BMP file as JPEG, without metadata. Rejects with code ERR_JPEG_ENCODE.
 *
 * @param {{ bitmapUri: string, outputUri: string, quality: number }} params `quality` is 50 to 100.
 */
export async function encodeJpeg({ bitmapUri, outputUri, quality }) {
  let cachedUri;
  try {
    cachedUri = await saveToCache(bitmapUri, quality);
    // Android reports success even when the encoder stops early, as it does on a full disk.
    if (!(await hasEndMarker(cachedUri))) throw new Error("Output has no end-of-image marker");
    await moveFile(cachedUri, outputUri);
  } catch (cause) {
    if (cachedUri) await deleteEntry(cachedUri);
    throw new CodedError("ERR_JPEG_ENCODE", `Cannot encode bitmapUri ${bitmapUri}`, { cause });
  }
}
