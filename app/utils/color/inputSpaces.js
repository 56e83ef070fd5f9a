/**
 * The encoding that a LUT expects of its input. Every white point is D65.
 * @typedef {object} InputSpace
 * @property {string} key
 * @property {string} label
 * @property {boolean} isLog False for the spaces that use the sRGB curve.
 * @property {{ red: number[], green: number[], blue: number[] }} primaries CIE xy chromaticities.
 * @property {LogCurve} [curve]
 */

/**
 * Encodes reflectance x as `logSlope * log10(linearSlope * x + linearOffset) + logOffset`, and
 * below `cut` as the polynomial whose coefficients, in ascending order of power, are `toe`.
 * @typedef {object} LogCurve
 */

const REC_2020_PRIMARIES = { red: [0.708, 0.292], green: [0.17, 0.797], blue: [0.131, 0.046] };

// Apple publishes its toe as gain * (x - root) ** 2.
const APPLE_TOE_GAIN = 47.28711236;
const APPLE_TOE_ROOT = -0.05641088;

export const DEFAULT_INPUT_SPACE_KEY = "srgb";

/** @type {InputSpace[]} The constants are those that each maker publishes. */
export const INPUT_SPACES = [
  {
    key: DEFAULT_INPUT_SPACE_KEY,
    label: "sRGB / Rec. 709",
    isLog: false,
    primaries: { red: [0.64, 0.33], green: [0.3, 0.6], blue: [0.15, 0.06] },
  },
  {
    key: "display-p3",
    label: "Display P3",
    isLog: false,
    primaries: { red: [0.68, 0.32], green: [0.265, 0.69], blue: [0.15, 0.06] },
  },
  {
    key: "s-log3",
    label: "S-Log3",
    isLog: true,
    // S-Gamut3.Cine, which Sony's own LUTs expect.
    primaries: { red: [0.766, 0.275], green: [0.225, 0.8], blue: [0.089, -0.087] },
    curve: {
      cut: 0.01125,
      toe: [95 / 1023, (171.2102946929 - 95) / 0.01125 / 1023],
      linearSlope: 1 / 0.19,
      linearOffset: 0.01 / 0.19,
      logSlope: 261.5 / 1023,
      logOffset: 420 / 1023,
    },
  },
  {
    key: "v-log",
    label: "V-Log",
    isLog: true,
    primaries: { red: [0.73, 0.28], green: [0.165, 0.84], blue: [0.1, -0.03] },
    curve: {
      cut: 0.01,
      toe: [0.125, 5.6],
      linearSlope: 1,
      linearOffset: 0.00873,
      logSlope: 0.241514,
      logOffset: 0.598206,
    },
  },
  {
    key: "f-log",
    label: "F-Log",
    isLog: true,
    primaries: REC_2020_PRIMARIES,
    curve: {
      cut: 0.00089,
      toe: [0.092864, 8.735631],
      linearSlope: 0.555556,
      linearOffset: 0.009468,
      logSlope: 0.344676,
      logOffset: 0.790453,
    },
  },
  {
    key: "f-log2",
    label: "F-Log2",
    isLog: true,
    primaries: REC_2020_PRIMARIES,
    curve: {
      cut: 0.000889,
      toe: [0.092864, 8.799461],
      linearSlope: 5.555556,
      linearOffset: 0.064829,
      logSlope: 0.245281,
      logOffset: 0.384316,
    },
  },
  {
    key: "logc3",
    label: "LogC3",
    isLog: true,
    primaries: { red: [0.684, 0.313], green: [0.221, 0.848], blue: [0.0861, -0.102] },
    // Exposure index 800.
    curve: {
      cut: 0.010591,
      toe: [0.092809, 5.367655],
      linearSlope: 5.555556,
      linearOffset: 0.052272,
      logSlope: 0.24719,
      logOffset: 0.385537,
    },
  },
  {
    key: "d-log",
    label: "D-Log",
    isLog: true,
    primaries: { red: [0.71, 0.31], green: [0.21, 0.88], blue: [0.09, -0.08] },
    curve: {
      cut: 0.0078,
      toe: [0.0929, 6.025],
      linearSlope: 0.9892,
      linearOffset: 0.0108,
      logSlope: 0.256663,
      logOffset: 0.584555,
    },
  },
  {
    key: "apple-log",
    label: "Apple Log",
    isLog: true,
    primaries: REC_2020_PRIMARIES,
    curve: {
      cut: 0.01,
      toe: [APPLE_TOE_ROOT ** 2, -2 * APPLE_TOE_ROOT, 1].map((term) => APPLE_TOE_GAIN * term),
      linearSlope: 1,
      linearOffset: 0.00964052,
      logSlope: 0.08550479 * Math.log2(10),
      logOffset: 0.69336945,
    },
  },
];

export function getInputSpace(key = DEFAULT_INPUT_SPACE_KEY) {
  return INPUT_SPACES.find((inputSpace) => inputSpace.key === key);
}
