import { ColorType } from "@shopify/react-native-skia";
import {
  BITMAP_HEADER_LENGTH,
  BYTES_PER_PIXEL,
  decodeBitmapHeader,
} from "../utils/bitmap/bitmapHeader";
import { CodedError } from "../utils/CodedError";
import { withFileHandle } from "../utils/files/withFileHandle";
import { createRasterImage } from "./images";

/** Opens the BMP at `uri` and resolves to the result of `callback({ size, readRows })`. */
export function withBitmapReader(fileSystem, uri, callback) {
  async function readExactly(reader, offset, length) {
    const bytes = await reader.read(offset, length);
    if (bytes.length === length) return bytes;
    const message = `Expected ${length} bytes at offset ${offset} of ${uri}, read ${bytes.length}`;
    throw new CodedError("ERR_PHOTO_DECODE", message);
  }

  return withFileHandle(fileSystem.openReader(uri), async (reader) => {
    const size = decodeBitmapHeader(await readExactly(reader, 0, BITMAP_HEADER_LENGTH));
    const rowLength = size.width * BYTES_PER_PIXEL;
    const readRows = (firstRow, rowCount) =>
      readExactly(reader, BITMAP_HEADER_LENGTH + firstRow * rowLength, rowCount * rowLength);
    return callback({ size, readRows });
  });
}

export function createBitmapImage(pixels, size) {
  return createRasterImage(pixels, size, ColorType.BGRA_8888);
}

/** Reads a whole BMP, which must be small enough for one texture. */
export function readBitmapImage(fileSystem, uri) {
  return withBitmapReader(fileSystem, uri, async ({ size, readRows }) =>
    createBitmapImage(await readRows(0, size.height), size),
  );
}
