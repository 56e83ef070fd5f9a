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
float3 readHighBytes(float2 center) {
  return floor(float3(nearestTexels.eval(center).rgb) * 255.0 + 0.5);
}

// The GPU's bilinear filter has about 8 bits of precision, which is enough for low bytes only.
float3 readLowBytes(float2 point) {
  return float3(linearTexels.eval(float2(point.x, point.y + planeHeight)).rgb) * 255.0;
}

// The encoding of a table is its minimum value, and the value of one 16-bit step.
float3 decodeValues(float3 codes, float2 encoding) {
  return encoding.x + encoding.y * codes;
}

float3 getTablePosition(float3 color, float3 domainMin, float3 domainScale, float size) {
  return saturate((color - domainMin) * domainScale) * (size - 1.0);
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
uniform float3 curveDomainScale;
uniform float2 curveEncoding;

float3 readCurveEntry(float index) {
  float2 center = wrapIndex(index, textureWidth) + 0.5;
  return readHighBytes(center) * 256.0 + readLowBytes(center);
}

float3 readCurveChannels(float3 index) {
  return float3(readCurveEntry(index.r).r, readCurveEntry(index.g).g, readCurveEntry(index.b).b);
}

float3 sampleCurve(float3 color) {
  float3 position = getTablePosition(color, curveDomainMin, curveDomainScale, curveSize);
  float3 index = min(floor(position), curveSize - 2.0);
  float3 codes = mix(readCurveChannels(index), readCurveChannels(index + 1.0), position - index);
  return decodeValues(codes, curveEncoding);
}
`;

const LATTICE_SOURCE = `
uniform float latticeSize;
uniform float3 latticeDomainMin;
uniform float3 latticeDomainScale;
uniform float2 latticeEncoding;

float3 sampleSlice(float2 first, float2 weight) {
  float2 last = first + 1.0;
  float3 highBytes = mix(
    mix(readHighBytes(first), readHighBytes(float2(last.x, first.y)), weight.x),
    mix(readHighBytes(float2(first.x, last.y)), readHighBytes(last), weight.x),
    weight.y
  );
  return highBytes * 256.0 + readLowBytes(first + weight);
}

float3 sampleLattice(float3 color) {
  float size = latticeSize;
  float3 position = getTablePosition(color, latticeDomainMin, latticeDomainScale, size);
  float3 index = min(floor(position), size - 2.0);
  float3 weight = position - index;
  float2 center = float2(index.r, index.g + gridTop) + 0.5;
  float3 codes = mix(
    sampleSlice(center + wrapIndex(index.b, columnCount) * size, weight.rg),
    sampleSlice(center + wrapIndex(index.b + 1.0, columnCount) * size, weight.rg),
    weight.b
  );
  return decodeValues(codes, latticeEncoding);
}
`;

/** Defines `applyLut` with only the tables of `lutTexture`, which is null for None. */
export function createLutSource(lutTexture) {
  if (lutTexture === null) return "float3 applyLut(float3 color) { return saturate(color); }";
  const { curve, lattice } = lutTexture;
  return `
${TEXTURE_SOURCE}
${curve ? CURVE_SOURCE : ""}
${lattice ? LATTICE_SOURCE : ""}
${createInputSpaceSource(lutTexture)}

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
