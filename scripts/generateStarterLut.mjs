// Writes assets/luts/daylight-print.cube. Run with `npm run generate:starter-lut`.
import { writeFileSync } from "node:fs";

const OUTPUT_URL = new URL("../assets/luts/daylight-print.cube", import.meta.url);
const LUT_SIZE = 33;

/** Bézier control values of the print's tone curve, on sRGB-encoded values. */
const TONE_CURVE = [0.035, 0.075, 0.24, 0.56, 0.8, 0.875, 0.965];

/** Changes around an Oklab hue in degrees. They scale with chroma, so that greys stay smooth. */
const HUE_BANDS = [
  { name: "red", hue: 25, width: 18, hueShift: 1, chromaGain: 0.98, lightnessShift: -0.025 },
  { name: "skin", hue: 58, width: 22, hueShift: -3, chromaGain: 0.82, lightnessShift: 0.004 },
  { name: "yellow", hue: 102, width: 20, hueShift: -9, chromaGain: 0.88, lightnessShift: -0.01 },
  { name: "green", hue: 142, width: 26, hueShift: 8, chromaGain: 0.72, lightnessShift: -0.035 },
  { name: "blue", hue: 255, width: 42, hueShift: -11, chromaGain: 0.9, lightnessShift: -0.03 },
  { name: "magenta", hue: 330, width: 30, hueShift: 6, chromaGain: 0.85, lightnessShift: -0.02 },
];
const FULL_EFFECT_CHROMA = 0.09;
const GAMUT_SOFTNESS = 0.06;

/** Oklab offsets around a lightness. */
const TONE_BANDS = [
  { name: "cool shadows", lightness: 0.25, width: 0.2, a: -0.008, b: -0.01 },
  { name: "warm highlights", lightness: 0.84, width: 0.24, a: 0.006, b: 0.02 },
];

// Oklab matrices, as published by Björn Ottosson.
const RGB_TO_LMS = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const LMS_TO_LAB = [
  [0.2104542553, 0.793617785, -0.0040720468],
  [1.9779984951, -2.428592205, 0.4505937099],
  [0.0259040371, 0.7827717662, -0.808675766],
];
const LAB_TO_LMS = [
  [1, 0.3963377774, 0.2158037573],
  [1, -0.1055613458, -0.0638541728],
  [1, -0.0894841775, -1.291485548],
];
const LMS_TO_RGB = [
  [4.0767416621, -3.3077115913, 0.2309699292],
  [-1.2684380046, 2.6097574011, -0.3413193965],
  [-0.0041960863, -0.7034186147, 1.707614701],
];

const decodeSrgb = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const encodeSrgb = (value) =>
  value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;
const getBandWeight = (distance, width) => Math.exp(-((distance / width) ** 2));
const transformVector = (matrix, [x, y, z]) =>
  matrix.map((row) => row[0] * x + row[1] * y + row[2] * z);

function convertToOklab(rgb) {
  const lms = transformVector(RGB_TO_LMS, rgb.map(decodeSrgb));
  return transformVector(LMS_TO_LAB, lms.map(Math.cbrt));
}

/** Eases each channel toward 0. A hard clip at the gamut's edge would draw a contour in a sky. */
function compressGamut(light) {
  const softness = GAMUT_SOFTNESS * Math.max(...light);
  return light.map((value) => Math.min(1, (value + Math.hypot(value, softness)) / 2));
}

function convertFromOklab(lab) {
  const lms = transformVector(LAB_TO_LMS, lab).map((value) => value ** 3);
  return compressGamut(transformVector(LMS_TO_RGB, lms)).map(encodeSrgb);
}

/** Evaluates the curve by de Casteljau's algorithm. */
function applyToneCurve(value) {
  let points = TONE_CURVE;
  while (points.length > 1) {
    points = points.slice(1).map((point, index) => points[index] * (1 - value) + point * value);
  }
  return points[0];
}

function applyHueBands([lightness, a, b]) {
  const chroma = Math.hypot(a, b);
  const hue = (Math.atan2(b, a) * 180) / Math.PI;
  const chromaWeight = Math.tanh(chroma / FULL_EFFECT_CHROMA);
  const result = { lightness, chroma, hue };
  for (const band of HUE_BANDS) {
    const hueDistance = ((hue - band.hue + 540) % 360) - 180;
    const weight = getBandWeight(hueDistance, band.width);
    result.hue += band.hueShift * weight;
    result.chroma *= 1 + (band.chromaGain - 1) * weight;
    result.lightness += band.lightnessShift * weight * chromaWeight;
  }
  const angle = (result.hue * Math.PI) / 180;
  return [result.lightness, result.chroma * Math.cos(angle), result.chroma * Math.sin(angle)];
}

function applyToneBands(lab) {
  return TONE_BANDS.reduce(([lightness, a, b], band) => {
    const weight = getBandWeight(lightness - band.lightness, band.width);
    return [lightness, a + band.a * weight, b + band.b * weight];
  }, lab);
}

function gradeColor(rgb) {
  const lab = applyToneBands(applyHueBands(convertToOklab(rgb.map(applyToneCurve))));
  return convertFromOklab(lab);
}

const rows = Array.from({ length: LUT_SIZE ** 3 }, (_, rowIndex) => {
  const input = [1, LUT_SIZE, LUT_SIZE ** 2].map(
    (stride) => (Math.floor(rowIndex / stride) % LUT_SIZE) / (LUT_SIZE - 1),
  );
  return gradeColor(input)
    .map((value) => value.toFixed(4))
    .join(" ");
});
const header = ['TITLE "Daylight Print"', "# Input and output: sRGB", `LUT_3D_SIZE ${LUT_SIZE}`];
writeFileSync(OUTPUT_URL, [...header, ...rows, ""].join("\n"));
