import { BYTES_PER_PIXEL, encodeBitmapHeader } from "../utils/bitmap/bitmapHeader";
import { setColumns } from "../utils/bitmap/pixelColumns";
import { getTileGrid } from "../utils/geometry/tiles";
import { withBitmapReader } from "./bitmapFile";
import { createFilmMaps } from "./createFilmMaps";
import { drawEditedPhoto } from "./drawEditedPhoto";
import { forEachTile } from "./forEachTile";
import { getImageRect, SAMPLING } from "./images";
import { readOverview } from "./readOverview";
import { withAsyncDisposal } from "./withDisposal";

function renderTile({ bitmap, tileTarget, values, lutTexture, filmMaps }, image, strip, column) {
  const tileRect = getImageRect(image);
  const photoRect = { x: -column.start, y: -strip.start, ...bitmap.size };
  const edit = { image, photoRect, values, lutTexture, ...filmMaps };
  tileTarget.draw(tileRect, (canvas) =>
    drawEditedPhoto(canvas, { ...edit, sampling: SAMPLING.nearest, isBgraOutput: true }),
  );
  return tileTarget.readPixels(tileRect);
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
  // The blurs come from the film maps, so no tile reads its neighbors and none can leave a seam.
  const { strips, columns } = getTileGrid(size, job.maxTileSize, 0);
  const writer = await job.fileSystem.openWriter(job.outputUri);
  try {
    await writer.write(encodeBitmapHeader(size));
    for (const strip of strips) await writer.write(await renderStrip(job, strip, columns));
  } finally {
    await writer.close();
  }
}

async function renderFilmMaps(job, track) {
  const { scratchTarget, values, lutTexture } = job;
  if (values.halation === 0 && values.softness === 0) return {};
  const image = track(await readOverview(job));
  return createFilmMaps(scratchTarget, { image, values, lutTexture }, track);
}

/**
 * Renders the BMP at `inputUri` to a BMP at `outputUri`, holding one strip of rows at a time.
 * Nothing else may draw on `overviewTarget` until the result settles.
 */
export function renderBitmapTiles({ inputUri, ...options }) {
  return withBitmapReader(options.fileSystem, inputUri, (bitmap) =>
    withAsyncDisposal(async (track) => {
      const job = { ...options, bitmap };
      await writeStrips({ ...job, filmMaps: await renderFilmMaps(job, track) });
    }),
  );
}
