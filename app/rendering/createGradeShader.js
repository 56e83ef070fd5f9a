import { getLightGains } from "../utils/color/lightGains";
import { isGroupEdited } from "../utils/edit/editValues";
import { createImageShader, SAMPLING } from "./images";
import { createRuntimeShader } from "./runtimeShaders";
import { createGradeSource } from "./shaders/gradeSource";
import { withDisposal } from "./withDisposal";

function getTableUniforms(prefix, { size, domainMin, domainMax, minValue, maxValue }) {
  return {
    [`${prefix}Size`]: size,
    [`${prefix}DomainMin`]: domainMin,
    [`${prefix}DomainMax`]: domainMax,
    [`${prefix}Range`]: [minValue, maxValue],
  };
}

function getLutUniforms({ layout, curve, lattice }) {
  return {
    textureWidth: layout.width,
    planeHeight: layout.planeHeight,
    gridTop: layout.gridTop,
    columnCount: layout.columnCount,
    ...(curve && getTableUniforms("curve", curve)),
    ...(lattice && getTableUniforms("lattice", lattice)),
  };
}

/**
 * Creates a shader whose entry point, `main.source`, may call `gradePixel` on `image`.
 * `main.uniforms` and `main.children` are those that the entry point declares.
 */
export function createGradeShader({ image, sampling, values, lutTexture }, main) {
  const uniforms = {
    hasLightGains: Number(isGroupEdited(values, "light")),
    lightGains: getLightGains(values),
    intensity: values.intensity / 100,
    rolloff: values.rolloff / 100,
    ...(lutTexture && getLutUniforms(lutTexture)),
    ...main.uniforms,
  };
  return withDisposal((track) => {
    const lutSamplings = lutTexture ? [SAMPLING.nearest, SAMPLING.linear] : [];
    const children = [
      track(createImageShader(image, sampling)),
      ...lutSamplings.map((lutSampling) => track(createImageShader(lutTexture.image, lutSampling))),
      ...(main.children ?? []),
    ];
    return createRuntimeShader(createGradeSource(lutTexture) + main.source, uniforms, children);
  });
}
