import { getGamutMatrix } from "../../utils/color/gamutMatrix";
import { getInputSpace } from "../../utils/color/inputSpaces";
import { formatFloats } from "./commonSource";

const SRGB = getInputSpace("srgb");

const SRGB_SOURCE = `
float3 convertLutInput(float3 color) { return color; }
float3 convertLutOutput(float3 color) { return color; }
`;

// A log LUT compresses several stops above diffuse white, which a finished photo no longer has.
// A rising gain restores them. It is per channel, like the compression that follows it.
const HIGHLIGHT_EXPANSION_SOURCE = `
const float MIDDLE_GRAY = 0.18;
const float EXPANDED_WHITE = 4.0;

float3 expandHighlights(float3 light) {
  float3 highlightFraction = saturate((light - MIDDLE_GRAY) / (1.0 - MIDDLE_GRAY));
  return light * (1.0 + (EXPANDED_WHITE - 1.0) * highlightFraction);
}
`;

function formatGamutMatrix(source, target) {
  return `float3x3(${formatFloats(...getGamutMatrix(source.primaries, target.primaries))})`;
}

function formatPolynomial(coefficients, variable) {
  return coefficients
    .map((coefficient) => formatFloats(coefficient))
    .reduceRight((higherTerms, term) => `${term} + ${variable} * (${higherTerms})`);
}

function createLogSource(inputSpace) {
  const { cut, toe, linearSlope, linearOffset, logSlope, logOffset } = inputSpace.curve;
  return `
${HIGHLIGHT_EXPANSION_SOURCE}

float3 convertLutInput(float3 color) {
  float3 light = ${formatGamutMatrix(SRGB, inputSpace)} * expandHighlights(decodeSrgb(color));
  float3 toe = ${formatPolynomial(toe, "light")};
  float3 stops = log2(${formatFloats(linearSlope)} * light + ${formatFloats(linearOffset)});
  float3 encoded = ${formatFloats(logSlope * Math.log10(2))} * stops + ${formatFloats(logOffset)};
  return mix(toe, encoded, step(${formatFloats(cut)}, light));
}

float3 convertLutOutput(float3 color) { return color; }
`;
}

function createDisplaySource(inputSpace) {
  return `
float3 convertLutInput(float3 color) {
  return encodeSrgb(max(${formatGamutMatrix(SRGB, inputSpace)} * decodeSrgb(color), 0.0));
}

float3 convertLutOutput(float3 color) {
  return encodeSrgb(saturate(${formatGamutMatrix(inputSpace, SRGB)} * decodeSrgb(color)));
}
`;
}

/** Defines `convertLutInput` and `convertLutOutput`, between sRGB and the space of a LUT. */
export function createInputSpaceSource(inputSpaceKey) {
  const inputSpace = getInputSpace(inputSpaceKey);
  if (inputSpace === SRGB) return SRGB_SOURCE;
  return inputSpace.isLog ? createLogSource(inputSpace) : createDisplaySource(inputSpace);
}
