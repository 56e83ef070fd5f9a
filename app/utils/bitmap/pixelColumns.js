import { BYTES_PER_PIXEL } from "./bitmapHeader";

/** Returns `columnCount` columns of `pixels`, an image `width` wide, starting at `firstColumn`. */
export function sliceColumns(pixels, width, firstColumn, columnCount) {
  const rowCount = pixels.length / (width * BYTES_PER_PIXEL);
  const rowLength = columnCount * BYTES_PER_PIXEL;
  const columns = new Uint8Array(rowCount * rowLength);
  for (let row = 0; row < rowCount; row += 1) {
    const offset = (row * width + firstColumn) * BYTES_PER_PIXEL;
    columns.set(pixels.subarray(offset, offset + rowLength), row * rowLength);
  }
  return columns;
}

/** Copies `columns` into `pixels`, an image of equal height and `width` wide, at `firstColumn`. */
export function setColumns(pixels, width, firstColumn, columns) {
  const rowCount = pixels.length / (width * BYTES_PER_PIXEL);
  const rowLength = columns.length / rowCount;
  for (let row = 0; row < rowCount; row += 1) {
    const offset = (row * width + firstColumn) * BYTES_PER_PIXEL;
    pixels.set(columns.subarray(row * rowLength, (row + 1) * rowLength), offset);
  }
}
