import { waitForAll } from "../utils/async/waitForAll";
import { yieldToEventLoop } from "../utils/async/yieldToEventLoop";
import { encodeBitmapHeader } from "../utils/bitmap/bitmapHeader";
import { setColumns, sliceColumns } from "../utils/bitmap/pixelColumns";
import { withFileHandle } from "../utils/files/withFileHandle";
import { getTileGrid } from "../utils/geometry/tiles";
import { assertNotAborted } from "../utils/async/assertNotAborted";
import { createBitmapImage, withBitmapReader } from "./bitmapFile";
import { drawEditedPhoto } from "./drawEditedPhoto";
import { SAMPLING } from "./images";
import { withDisposal } from "./withDisposal";

async function renderTile({ bitmap, tileTarget, edit, signal }, pixels, strip, column) {
  const size = { width: column.length, height: strip.length };
  const photoRect = { x: -column.start, y: -strip.start, ...bitmap.size };
  const tileEdit = { ...edit, photoRect, sampling: SAMPLING.nearest, isBgraOutput: true };
  withDisposal((track) => {
    const image = track(createBitmapImage(pixels, size));
    tileTarget.draw(size, (canvas) => drawEditedPhoto(canvas, { ...tileEdit, image }));
  });
  // readPixels waits for the GPU, so touches and file access get the thread while it draws.
  await yieldToEventLoop();
  assertNotAborted(signal);
  return tileTarget.readPixels(size);
}

async function renderStrip(job, inputRows, strip, columns) {
  if (columns.length === 1) return renderTile(job, inputRows, strip, columns[0]);
  const { width } = job.bitmap.size;
  for (const column of columns) {
    const pixels = sliceColumns(inputRows, width, column.start, column.length);
    // No tile reads its neighbors, so its output can replace its input.
    setColumns(inputRows, width, column.start, await renderTile(job, pixels, strip, column));
  }
  return inputRows;
}

/** While one strip renders, the next is read and the previous one is written. */
async function writeStrips(job, writer) {
  const { bitmap, tileTarget, maxTileSize = tileTarget.maxSize } = job;
  const { strips, columns } = getTileGrid(bitmap.size, maxTileSize);
  const readStrip = (strip) => strip && bitmap.readRows(strip.start, strip.length);
  let input = await readStrip(strips[0]);
  let output = encodeBitmapHeader(bitmap.size);
  for (const [index, strip] of strips.entries()) {
    [output, input] = await waitForAll([
      renderStrip(job, input, strip, columns),
      readStrip(strips[index + 1]),
      writer.write(output),
    ]);
  }
  await writer.write(output);
}

/**
 * Renders the BMP at `inputUri` with `edit` to a BMP at `outputUri`, in strips of rows.
 * Nothing else may draw on `tileTarget` until the result settles.
 */
export function renderBitmapTiles({ fileSystem, inputUri, outputUri, ...job }) {
  return withBitmapReader(fileSystem, inputUri, (bitmap) =>
    withFileHandle(fileSystem.openWriter(outputUri), (writer) =>
      writeStrips({ ...job, bitmap }, writer),
    ),
  );
}
