import { createGradeShader } from "./createGradeShader";
import { createStretchedShader, getImageRect } from "./images";
import { fillRect } from "./runtimeShaders";
import { HALATION_SOURCE } from "./shaders/halationSources";
import { withDisposal } from "./withDisposal";

const MAX_BLUR_BLEND = 0.15;

const MAIN_SOURCE = `
${HALATION_SOURCE}
uniform shader glowMap;
uniform shader blurMap;
uniform float blurBlend;
uniform float isBgraOutput;

// Skia computes a child's coordinates per vertex only when main passes its parameter unchanged.
half4 main(float2 position) {
  float3 color = gradeColor(float3(photo.eval(position).rgb));
  if (halation > 0.0) color = addHalation(color, float(glowMap.eval(position).r));
  if (blurBlend > 0.0) color = mix(color, float3(blurMap.eval(position).rgb), blurBlend);
  return half4(float4(isBgraOutput == 0.0 ? color : color.bgr, 1.0));
}
`;

/**
 * Draws `image` through all seven stages in one pass, at the origin and at one canvas unit per
 * image pixel. Thumbnails, the preview and export all draw with this function.
 *
 * @param {object} edit
 * @param {object} edit.image The whole photo at any resolution, or a part of it.
 * @param {object} [edit.photoRect] Bounds of the whole photo, in the pixel coordinates of `image`.
 * @param {object} edit.sampling One of SAMPLING, to suit the scale of `canvas`.
 * @param {import("../utils/edit/editValues").EditValues} edit.values
 * @param {object | null} edit.lutTexture
 * @param {object | null} edit.glowMap From `createFilmMaps`, for the whole photo.
 * @param {object | null} edit.blurMap From `createFilmMaps`, for the whole photo.
 * @param {boolean} [edit.isBgraOutput] Swaps red and blue, so pixels read back in BMP order.
 */
export function drawEditedPhoto(canvas, edit) {
  const imageRect = getImageRect(edit.image);
  const { image, values, photoRect = imageRect, isBgraOutput = false } = edit;
  const uniforms = {
    halation: values.halation / 100,
    blurBlend: (MAX_BLUR_BLEND * values.softness) / 100,
    isBgraOutput: Number(isBgraOutput),
  };
  withDisposal((track) => {
    // An absent map is never read, but an image in its slot keeps the GPU program the same.
    const children = [edit.glowMap, edit.blurMap].map((map) =>
      track(createStretchedShader(map ?? image, photoRect)),
    );
    const shader = track(createGradeShader(edit, { source: MAIN_SOURCE, uniforms, children }));
    fillRect(canvas, imageRect, shader);
  });
}
