const LINEAR_LEVEL_COUNT = 16384;

function decodeSrgb(value) {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function encodeSrgb(value) {
  return value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;
}

function createLinearTable(decodeValue) {
  return Float32Array.from({ length: 256 }, (_, level) => decodeValue(level / 255));
}

const SRGB_LEVELS = Uint8ClampedArray.from(
  { length: LINEAR_LEVEL_COUNT + 1 },
  (_, level) => 255 * encodeSrgb(level / LINEAR_LEVEL_COUNT),
);

// Each `matrix` maps the space's linear RGB to linear sRGB.
export const ADOBE_RGB = {
  linearTable: createLinearTable((value) => value ** (563 / 256)),
  matrix: [
    [1.39836, -0.39836, 0],
    [0, 1, 0],
    [0, -0.04293, 1.04293],
  ],
};

export const DISPLAY_P3 = {
  linearTable: createLinearTable(decodeSrgb),
  matrix: [
    [1.22494, -0.22494, 0],
    [-0.04206, 1.04206, 0],
    [-0.01964, -0.07864, 1.09827],
  ],
};

/** Converts RGBA `pixels` in place, clipping colors outside the sRGB gamut. */
export function convertToSrgb(pixels, { linearTable, matrix }) {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const red = linearTable[pixels[offset]];
    const green = linearTable[pixels[offset + 1]];
    const blue = linearTable[pixels[offset + 2]];
    for (let channel = 0; channel < 3; channel++) {
      const row = matrix[channel];
      const value = Math.min(1, Math.max(0, row[0] * red + row[1] * green + row[2] * blue));
      pixels[offset + channel] = SRGB_LEVELS[Math.round(value * LINEAR_LEVEL_COUNT)];
    }
  }
}
