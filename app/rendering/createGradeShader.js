import { getLightGains } from "../utils/color/lightGains";
import { isGroupEdited } from "../utils/edit/editValues";
import { MAX_CODE } from "../utils/lutTexture/packLutTexture";
import { createImageShader, SAMPLING } from "./images";
import { createRuntimeShader } from "./runtimeShaders";
import { createGradeSource } from "./shaders/gradeSource";
import { withDisposal } from "./withDisposal";

function getTableUniforms(prefix, { size, domainMin, domainMax, minValue, maxValue }) {
  return {
    [`${prefix}Size`]: size,
    [`${prefix}DomainMin`]: domainMin,
    [`${prefix}DomainScale`]: domainMax.map((max, channel) => 1 / (max - domainMin[channel])),
    [`${prefix}Encoding`]: [minValue, (maxValue - minValue) / MAX_CODE],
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
 * Creates a shader whose entry point, `main.source`, may read `photo` and call `gradeColor`.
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
