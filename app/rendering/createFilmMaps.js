import { getFitScale, getMeanEdge, reduceSize, scaleSize } from "../utils/geometry/sizes";
import { createBoxFilterShader } from "./createBoxFilterShader";
import { createGradeShader } from "./createGradeShader";
import { drawEditedPhoto } from "./drawEditedPhoto";
import { createImageShader, drawIntoRect, getImageRect, SAMPLING } from "./images";
import { createRuntimeShader, fillRect } from "./runtimeShaders";
import { GLOW_BLUR_SOURCE, GLOW_MASK_SOURCE } from "./shaders/halationSources";
import { withDisposal } from "./withDisposal";

// The maps have the same area for every image, which makes each blur a fraction of the photo.
const OVERVIEW_MEAN_EDGE = 832;
const GLOW_MAP_REDUCTION = 4;
const BLUR_MAP_REDUCTION = 2;
const BLUR_SIZE_PER_MEAN_EDGE = 0.006;
const BLUR_DIRECTIONS = [
  [1, 0],
  [0, 1],
];

function getOverviewScale(imageSize, target) {
  return Math.min(
    OVERVIEW_MEAN_EDGE / getMeanEdge(imageSize),
    getFitScale(imageSize, target.maxSize),
  );
}

function drawScaled(target, size, image, shader) {
  target.draw(size, (canvas) =>
    drawIntoRect(canvas, image, size, () => fillRect(canvas, getImageRect(image), shader)),
  );
}

function createGlowMap(target, edit) {
  const imageRect = getImageRect(edit.image);
  const size = scaleSize(imageRect, getOverviewScale(imageRect, target) / GLOW_MAP_REDUCTION);
  const pixelSize = [imageRect.width / size.width, imageRect.height / size.height];
  return withDisposal((track) => {
    const main = { source: GLOW_MASK_SOURCE, uniforms: { pixelSize } };
    drawScaled(target, size, edit.image, track(createGradeShader(edit, main)));
    for (const direction of BLUR_DIRECTIONS) {
      const mask = track(createImageShader(track(target.createSnapshot(size)), SAMPLING.nearest));
      const shader = track(createRuntimeShader(GLOW_BLUR_SOURCE, { direction }, [mask]));
      target.draw(size, (canvas) => fillRect(canvas, size, shader));
    }
    return target.readRasterImage(size);
  });
}

function createBlurMap(target, edit) {
  const imageRect = getImageRect(edit.image);
  const overviewScale = getOverviewScale(imageRect, target);
  const overviewSize = reduceSize(imageRect, overviewScale);
  const size = reduceSize(imageRect, overviewScale / BLUR_MAP_REDUCTION);
  const sharpEdit = { ...edit, values: { ...edit.values, softness: 0 } };
  target.draw(overviewSize, (canvas) =>
    drawIntoRect(canvas, edit.image, overviewSize, () => drawEditedPhoto(canvas, sharpEdit)),
  );
  return withDisposal((track) => {
    const sharpImage = track(target.createSnapshot(overviewSize));
    const boxSize = BLUR_SIZE_PER_MEAN_EDGE * getMeanEdge(overviewSize);
    drawScaled(target, size, sharpImage, track(createBoxFilterShader(sharpImage, boxSize)));
    return target.readRasterImage(size);
  });
}

/**
 * Renders the blurs of `image`, a whole photo, as small raster images for `drawEditedPhoto`:
 * `glowMap` for halation and `blurMap` for softness. The map of an effect at 0 is null.
 * Each map is passed to `track`, whose owner disposes it.
 */
export function createFilmMaps(target, { image, values, lutTexture }, track) {
  const edit = { image, values, lutTexture, sampling: SAMPLING.linear };
  const glowMap = values.halation > 0 ? track(createGlowMap(target, edit)) : null;
  const blurMap = values.softness > 0 ? track(createBlurMap(target, { ...edit, glowMap })) : null;
  return { glowMap, blurMap };
}
