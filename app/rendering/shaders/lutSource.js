import { createInputSpaceSource } from "./inputSpaceSource";

// app/utils/lutTexture/textureLayout.js describes the texture.
const TEXTURE_SOURCE = `
uniform shader nearestTexels;
uniform shader linearTexels;
uniform float textureWidth;
uniform float planeHeight;
uniform float gridTop;
uniform float columnCount;

// Samples arrive as 16-bit floats, so each is rounded back to its byte.
float3 readHighBytes(float2 texel) {
  return floor(float3(nearestTexels.eval(texel + 0.5).rgb) * 255.0 + 0.5);
}

// The GPU's bilinear filter has about 8 bits of precision, which is enough for low bytes only.
float3 readLowBytes(float2 texel) {
  return float3(linearTexels.eval(texel + float2(0.5, 0.5 + planeHeight)).rgb) * 255.0;
}

float3 decodeValues(float3 highBytes, float3 lowBytes, float2 range) {
  return range.x + (range.y - range.x) * ((highBytes * 256.0 + lowBytes) / 65535.0);
}

float3 getTablePosition(float3 color, float3 domainMin, float3 domainMax, float size) {
  return saturate((color - domainMin) / (domainMax - domainMin)) * (size - 1.0);
}

// The offset of 0.5 keeps an inexact division from selecting the previous row.
float2 wrapIndex(float index, float rowLength) {
  float row = floor((index + 0.5) / rowLength);
  return float2(index - row * rowLength, row);
}
`;

const CURVE_SOURCE = `
uniform float curveSize;
uniform float3 curveDomainMin;
uniform float3 curveDomainMax;
uniform float2 curveRange;

float3 readCurveEntry(float index) {
  float2 texel = wrapIndex(index, textureWidth);
  return decodeValues(readHighBytes(texel), readLowBytes(texel), curveRange);
}

float3 readCurveChannels(float3 index) {
  return float3(readCurveEntry(index.r).r, readCurveEntry(index.g).g, readCurveEntry(index.b).b);
}

float3 sampleCurve(float3 color) {
  float3 position = getTablePosition(color, curveDomainMin, curveDomainMax, curveSize);
  float3 index = min(floor(position), curveSize - 2.0);
  return mix(readCurveChannels(index), readCurveChannels(index + 1.0), position - index);
}
`;

const LATTICE_SOURCE = `
uniform float latticeSize;
uniform float3 latticeDomainMin;
uniform float3 latticeDomainMax;
uniform float2 latticeRange;

float3 sampleSlice(float3 index, float2 weight) {
  float2 texel = wrapIndex(index.b, columnCount) * latticeSize + index.rg + float2(0.0, gridTop);
  float3 highBytes = mix(
    mix(readHighBytes(texel), readHighBytes(texel + float2(1.0, 0.0)), weight.r),
    mix(readHighBytes(texel + float2(0.0, 1.0)), readHighBytes(texel + 1.0), weight.r),
    weight.g
  );
  return decodeValues(highBytes, readLowBytes(texel + weight), latticeRange);
}

float3 sampleLattice(float3 color) {
  float3 position = getTablePosition(color, latticeDomainMin, latticeDomainMax, latticeSize);
  float3 index = min(floor(position), latticeSize - 2.0);
  float3 weight = position - index;
  float3 nextIndex = index + float3(0.0, 0.0, 1.0);
  return mix(sampleSlice(index, weight.rg), sampleSlice(nextIndex, weight.rg), weight.b);
}
`;

/** Defines `applyLut` with only the tables of `lutTexture`, which is null for None. */
export function createLutSource(lutTexture) {
  if (lutTexture === null) return "float3 applyLut(float3 color) { return saturate(color); }";
  const { curve, lattice, inputSpace } = lutTexture;
  return `
${TEXTURE_SOURCE}
${curve ? CURVE_SOURCE : ""}
${lattice ? LATTICE_SOURCE : ""}
${createInputSpaceSource(inputSpace)}

uniform float intensity;

float3 applyLut(float3 original) {
  if (intensity == 0.0) return saturate(original);
  float3 color = convertLutInput(original);
  ${curve ? "color = sampleCurve(color);" : ""}
  ${lattice ? "color = sampleLattice(color);" : ""}
  return mix(saturate(original), convertLutOutput(saturate(color)), intensity);
}
`;
}
