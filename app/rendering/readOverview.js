import { getTileGrid } from "../utils/geometry/tiles";
import { createBoxFilterShader } from "./createBoxFilterShader";
import { getOverviewSize } from "./createFilmMaps";
import { forEachTile } from "./forEachTile";
import { fillRect } from "./runtimeShaders";
import { withDisposal } from "./withDisposal";

/** Reduces a bitmap file of any size, tile by tile, to one image for `createFilmMaps`. */
export async function readOverview(job) {
  const { bitmap, overviewTarget, maxTileSize } = job;
  const size = getOverviewSize(bitmap.size, overviewTarget);
  const reductionX = bitmap.size.width / size.width;
  const reductionY = bitmap.size.height / size.height;
  const boxSize = Math.min(reductionX, reductionY);
  const { strips, columns } = getTileGrid(bitmap.size, maxTileSize, Math.ceil(boxSize) + 1);

  function drawTile(canvas, image, strip, column) {
    canvas.scale(1 / reductionX, 1 / reductionY);
    canvas.translate(column.paddedStart, strip.paddedStart);
    // Half a pixel of overlap keeps rounding from leaving a gap between adjacent tiles.
    const rect = {
      x: column.start - column.paddedStart,
      y: strip.start - strip.paddedStart,
      width: column.length + 0.5,
      height: strip.length + 0.5,
    };
    withDisposal((track) => fillRect(canvas, rect, track(createBoxFilterShader(image, boxSize))));
  }

  for (const strip of strips) {
    await forEachTile(job, strip, columns, (image, column) =>
      overviewTarget.draw(size, (canvas) => drawTile(canvas, image, strip, column)),
    );
  }
  return overviewTarget.readRasterImage(size);
}
