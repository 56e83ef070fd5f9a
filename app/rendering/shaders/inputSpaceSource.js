import { getGamutMatrix } from "../../utils/color/gamutMatrix";
import { getInputSpace } from "../../utils/color/inputSpaces";
import { formatFloats } from "./commonSource";

const SRGB = getInputSpace("srgb");

const SRGB_INPUT_SOURCE = "float3 convertLutInput(float3 color) { return color; }";
const SRGB_OUTPUT_SOURCE = "float3 convertLutOutput(float3 color) { return color; }";

// A log LUT compresses several stops above diffuse white, which a finished photo no longer has.
// A rising gain restores them. It is per channel, like the compression that follows it.
const HIGHLIGHT_EXPANSION_SOURCE = `
const float MIDDLE_GRAY = 0.18;
const float EXPANDED_WHITE = 4.0;

float3 expandHighlights(float3 light) {
  float3 highlightFraction = saturate((light - MIDDLE_GRAY) / (1.0 - MIDDLE_GRAY));
  return light * (1.0 + (EXPANDED_WHITE - 1.0) * highlightFraction);
}

// The inverse: above middle gray, the root of a * x * x + b * x = light.
float3 compressHighlights(float3 light) {
  float a = (EXPANDED_WHITE - 1.0) / (1.0 - MIDDLE_GRAY);
  float b = 1.0 - a * MIDDLE_GRAY;
  return min(light, (sqrt(b * b + 4.0 * a * light) - b) / (2.0 * a));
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

function createLogInputSource(inputSpace) {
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
`;
}

/** Decodes log output. The toe is taken as a line, which all but Apple Log's are. */
function createLogOutputSource({ curve }) {
  const { cut, toe, linearSlope, linearOffset, logSlope, logOffset } = curve;
  const [blackCode] = toe;
  const cutCode = logSlope * Math.log10(linearSlope * cut + linearOffset) + logOffset;
  return `
float3 convertLutOutput(float3 color) {
  float3 toe = (color - ${formatFloats(blackCode)}) * ${formatFloats(cut / (cutCode - blackCode))};
  float3 stops = (color - ${formatFloats(logOffset)}) / ${formatFloats(logSlope * Math.log10(2))};
  float3 decoded = (exp2(stops) - ${formatFloats(linearOffset)}) / ${formatFloats(linearSlope)};
  float3 light = max(mix(toe, decoded, step(${formatFloats(cutCode)}, color)), 0.0);
  return encodeSrgb(saturate(compressHighlights(light)));
}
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
export function createInputSpaceSource({ inputSpace: inputSpaceKey, preservesGrays }) {
  const inputSpace = getInputSpace(inputSpaceKey);
  if (inputSpace === SRGB) return SRGB_INPUT_SOURCE + SRGB_OUTPUT_SOURCE;
  if (!inputSpace.isLog) return createDisplaySource(inputSpace);
  const outputSource = preservesGrays ? createLogOutputSource(inputSpace) : SRGB_OUTPUT_SOURCE;
  return createLogInputSource(inputSpace) + outputSource;
}
