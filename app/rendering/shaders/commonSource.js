import { LUMINANCE_WEIGHTS } from "../../utils/color/lightGains";

// Shaders compute in `float`: `half` has 11 significant bits on phone GPUs.

/** Formats `values` as a list of SkSL float literals. */
export function formatFloats(...values) {
  return values.map((value) => value.toFixed(9)).join(", ");
}

export const COMMON_SOURCE = `
float getLuminance(float3 color) {
  return dot(color, float3(${formatFloats(...LUMINANCE_WEIGHTS)}));
}

float3 decodeSrgb(float3 color) {
  return mix(color / 12.92, pow((color + 0.055) / 1.055, float3(2.4)), step(0.04045, color));
}

float3 encodeSrgb(float3 light) {
  return mix(light * 12.92, 1.055 * pow(light, float3(1.0 / 2.4)) - 0.055, step(0.0031308, light));
}
`;
