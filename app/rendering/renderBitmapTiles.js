import { yieldToEventLoop } from "../utils/async/yieldToEventLoop";
import { BYTES_PER_PIXEL, encodeBitmapHeader } from "../utils/bitmap/bitmapHeader";
import { setColumns, sliceColumns } from "../utils/bitmap/pixelColumns";
import { CodedError } from "../utils/CodedError";
import { getTileGrid } from "../utils/geometry/tiles";
import { createBitmapImage, withBitmapReader } from "./bitmapFile";
import { createGlowMap, getGlowSourceSize } from "./createGlowMap";
import { drawEditedPhoto } from "./drawEditedPhoto";
import { createImageShader, getImageRect, SAMPLING } from "./images";
import { fillRect } from "./runtimeShaders";
import { getSoftnessRadius } from "./softness";
import { withDisposal } from "./withDisposal";

function assertNotAborted(signal) {
  if (signal?.aborted) throw new CodedError("ERR_ABORTED", "Rendering was aborted by signal");
}

/** Calls `processTile(image, column)` for each padded tile of `strip`, yielding after each. */
async function forEachTile({ bitmap, signal }, strip, columns, processTile) {
  const rows = await bitmap.readRows(strip.paddedStart, strip.paddedLength);
  assertNotAborted(signal);
  for (const column of columns) {
    const pixels = sliceColumns(rows, bitmap.size.width, column.paddedStart, column.paddedLength);
    const size = { width: column.paddedLength, height: strip.paddedLength };
    withDisposal((track) => processTile(track(createBitmapImage(pixels, size)), column));
    await yieldToEventLoop();
    assertNotAborted(signal);
  }
}

/** Halation spreads across tiles, so its map comes from a first pass that reduces the photo. */
async function renderGlowMap(job) {
  const { bitmap, tileTarget, scratchTarget, values, lutTexture } = job;
  if (values.halation === 0) return null;
  const size = getGlowSourceSize(bitmap.size, tileTarget.maxSize);
  const { strips, columns } = getTileGrid(bitmap.size, job.maxTileSize, 0);
  for (const strip of strips) {
    await forEachTile(job, strip, columns, (image, column) =>
      tileTarget.draw(size, (canvas) => {
        canvas.scale(size.width / bitmap.size.width, size.height / bitmap.size.height);
        canvas.translate(column.start, strip.start);
        withDisposal((track) => {
          const shader = track(createImageShader(image, SAMPLING.mipmapped));
          fillRect(canvas, getImageRect(image), shader);
        });
      }),
    );
  }
  return withDisposal((track) => {
    const image = track(tileTarget.readRasterImage(size));
    return createGlowMap(scratchTarget, { image, values, lutTexture });
  });
}

function renderTile({ bitmap, tileTarget, values, lutTexture, glowMap }, image, strip, column) {
  const photoRect = { x: -column.paddedStart, y: -strip.paddedStart, ...bitmap.size };
  const edit = { image, photoRect, values, lutTexture, glowMap };
  tileTarget.draw(getImageRect(image), (canvas) =>
    drawEditedPhoto(canvas, { ...edit, sampling: SAMPLING.nearest, isBgraOutput: true }),
  );
  return tileTarget.readPixels({
    x: column.start - column.paddedStart,
    y: strip.start - strip.paddedStart,
    width: column.length,
    height: strip.length,
  });
}

async function renderStrip(job, strip, columns) {
  const { width } = job.bitmap.size;
  let rows = null;
  await forEachTile(job, strip, columns, (image, column) => {
    const pixels = renderTile(job, image, strip, column);
    if (columns.length === 1) {
      rows = pixels;
    } else {
      rows ??= new Uint8Array(width * strip.length * BYTES_PER_PIXEL);
      setColumns(rows, width, column.start, pixels);
    }
  });
  return rows;
}

async function writeStrips(job) {
  const { size } = job.bitmap;
  const overlap = getSoftnessRadius(size, job.values.softness);
  const { strips, columns } = getTileGrid(size, job.maxTileSize, overlap);
  const writer = await job.fileSystem.openWriter(job.outputUri);
  try {
    await writer.write(encodeBitmapHeader(size));
    for (const strip of strips) await writer.write(await renderStrip(job, strip, columns));
  } finally {
    await writer.close();
  }
}

/**
 * Renders the BMP at `inputUri` to a BMP at `outputUri`, holding one strip of rows at a time.
 * Nothing else may draw on `tileTarget` until the result settles.
 */
export function renderBitmapTiles({ inputUri, ...options }) {
  return withBitmapReader(options.fileSystem, inputUri, async (bitmap) => {
    const glowMap = await renderGlowMap({ ...options, bitmap });
    try {
      await writeStrips({ ...options, bitmap, glowMap });
    } finally {
      glowMap?.dispose();
    }
  });
}
