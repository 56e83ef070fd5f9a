import { formatCube } from "./formatCube";

const PICKER_LUT_SIZE = 17;
const PREVIEW_COLORS = [
  [0.35, 0.55, 0.8],
  [0.9, 0.85, 0.8],
  [0.8, 0.52, 0.35],
  [0.12, 0.18, 0.16],
];

// `shadows` and `highlights` are the output colors of black and white.
export const SAMPLE_LOOKS = [
  {
    name: "Golden Hour",
    saturation: 1.1,
    contrast: 0.3,
    shadows: [0.06, 0.02, 0],
    highlights: [1, 0.93, 0.76],
  },
  {
    name: "Teal Cinema",
    saturation: 0.95,
    contrast: 0.6,
    shadows: [0, 0.09, 0.13],
    highlights: [1, 0.94, 0.86],
  },
  {
    name: "Faded Matte",
    saturation: 0.7,
    contrast: 0.1,
    shadows: [0.14, 0.13, 0.14],
    highlights: [0.94, 0.92, 0.88],
  },
  {
    name: "Nordic Blue",
    saturation: 0.6,
    contrast: 0.3,
    shadows: [0.01, 0.04, 0.1],
    highlights: [0.88, 0.96, 1],
  },
  {
    name: "Vivid Slide",
    saturation: 1.4,
    contrast: 0.65,
    shadows: [0.01, 0, 0.03],
    highlights: [1, 1, 0.98],
  },
  {
    name: "Silver Mono",
    saturation: 0,
    contrast: 0.7,
    shadows: [0.03, 0.03, 0.03],
    highlights: [0.98, 0.98, 0.97],
  },
];

function applyLook({ saturation, contrast, shadows, highlights }, color) {
  const luminance = 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
  return color.map((input, channel) => {
    const saturated = Math.min(1, Math.max(0, luminance + (input - luminance) * saturation));
    const curved = saturated + contrast * (saturated ** 2 * (3 - 2 * saturated) - saturated);
    return shadows[channel] + curved * (highlights[channel] - shadows[channel]);
  });
}

export function formatLookCube(look, size) {
  return formatCube({ size, mapColor: (color) => applyLook(look, color) });
}

function formatPreviewGradient(look) {
  const stops = PREVIEW_COLORS.map((color) => `color(srgb ${applyLook(look, color).join(" ")})`);
  return `linear-gradient(160deg, ${stops.join(", ")})`;
}

/** The samples that the LUT picker offers. */
export const LUT_SAMPLES = SAMPLE_LOOKS.map((look) => ({
  name: `${look.name}.cube`,
  loadPreview: async () => formatPreviewGradient(look),
  createFile: async () => new File([formatLookCube(look, PICKER_LUT_SIZE)], `${look.name}.cube`),
}));
