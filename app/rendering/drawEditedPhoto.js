import { createGradeShader } from "./createGradeShader";
import { createImageShader, getImageRect, SAMPLING } from "./images";
import { fillRect } from "./runtimeShaders";
import { HALATION_SOURCE } from "./shaders/halationSources";
import { drawSoftened } from "./softness";
import { withDisposal } from "./withDisposal";

const MAIN_SOURCE = `
${HALATION_SOURCE}
uniform float isBgraOutput;

half4 main(float2 position) {
  float3 color = addHalation(gradePixel(position), position);
  return half4(float4(isBgraOutput == 0.0 ? color : color.bgr, 1.0));
}
`;

/**
 * Draws `image` through all seven stages, at the origin and at one canvas unit per image pixel.
 * Thumbnails, the preview and export all draw with this function.
 *
 * @param {object} edit
 * @param {object} edit.image The whole photo at any resolution, or a part of it.
 * @param {object} [edit.photoRect] Bounds of the whole photo, in the pixel coordinates of `image`.
 * @param {object} edit.sampling One of SAMPLING, to suit the scale of `canvas`.
 * @param {import("../utils/edit/editValues").EditValues} edit.values
 * @param {object | null} edit.lutTexture
 * @param {object | null} edit.glowMap The result of `createGlowMap` for the whole photo.
 * @param {boolean} [edit.isBgraOutput] Swaps red and blue, so pixels read back in BMP order.
 */
export function drawEditedPhoto(canvas, edit) {
  const rect = getImageRect(edit.image);
  const { image, values, photoRect = rect, isBgraOutput = false } = edit;
  // Without halation the map is never read, but an image in its slot keeps the GPU program equal.
  const glowMap = edit.glowMap ?? image;
  const uniforms = {
    photoOrigin: [photoRect.x, photoRect.y],
    glowMapScale: [glowMap.width() / photoRect.width, glowMap.height() / photoRect.height],
    halation: values.halation / 100,
    isBgraOutput: Number(isBgraOutput),
  };
  withDisposal((track) => {
    const children = [track(createImageShader(glowMap, SAMPLING.linear))];
    const shader = track(createGradeShader(edit, { source: MAIN_SOURCE, uniforms, children }));
    drawSoftened(canvas, { rect, photoSize: photoRect, softness: values.softness }, () =>
      fillRect(canvas, rect, shader),
    );
  });
}
