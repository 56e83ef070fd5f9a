import { getFitScale, getMeanEdge, reduceSize } from "../utils/geometry/sizes";
import { createGradeShader } from "./createGradeShader";
import { createImageShader, drawIntoRect, getImageRect, SAMPLING } from "./images";
import { createRuntimeShader, fillRect } from "./runtimeShaders";
import { GLOW_BLUR_SOURCE, GLOW_MASK_SOURCE } from "./shaders/halationSources";
import { withDisposal } from "./withDisposal";

// The map has the same area for every image, which makes the blur a fraction of the photo's size.
const GLOW_MAP_MEAN_EDGE = 208;
const BLUR_DIRECTIONS = [
  [1, 0],
  [0, 1],
];

/** Returns the size to which a full-resolution photo is reduced for `createGlowMap`. */
export function getGlowSourceSize(photoSize, maxSize) {
  const scale = (4 * GLOW_MAP_MEAN_EDGE) / getMeanEdge(photoSize);
  return reduceSize(photoSize, scale, getFitScale(photoSize, maxSize));
}

function getGlowMapRect(imageSize, maxSize) {
  const scale = Math.min(
    GLOW_MAP_MEAN_EDGE / getMeanEdge(imageSize),
    getFitScale(imageSize, maxSize),
  );
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return { x: 0, y: 0, width: scaleLength(imageSize.width), height: scaleLength(imageSize.height) };
}

/**
 * Renders the blurred highlights of `image`, a whole photo, as a small raster image. Returns null
 * when `values` has no halation.
 */
export function createGlowMap(target, { image, values, lutTexture }) {
  if (values.halation === 0) return null;
  const imageRect = getImageRect(image);
  const rect = getGlowMapRect(imageRect, target.maxSize);
  const pixelSize = [imageRect.width / rect.width, imageRect.height / rect.height];
  return withDisposal((track) => {
    const maskShader = track(
      createGradeShader(
        { image, sampling: SAMPLING.linear, values, lutTexture },
        { source: GLOW_MASK_SOURCE, uniforms: { pixelSize } },
      ),
    );
    target.draw(rect, (canvas) =>
      drawIntoRect(canvas, image, rect, () => fillRect(canvas, imageRect, maskShader)),
    );
    for (const direction of BLUR_DIRECTIONS) {
      const mask = track(createImageShader(track(target.createSnapshot(rect)), SAMPLING.nearest));
      const blurShader = track(createRuntimeShader(GLOW_BLUR_SOURCE, { direction }, [mask]));
      target.draw(rect, (canvas) => fillRect(canvas, rect, blurShader));
    }
    return target.readRasterImage(rect);
  });
}
