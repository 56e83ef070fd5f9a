import { createGray, getMaxColorError } from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";

const { addLut, renderColors } = createRenderingFixture();
const TOLERANCE = 0.55;
const COLORS = [
  createGray(0),
  createGray(255),
  ...Array.from({ length: 256 }, (_, index) => [index, (index * 37) % 256, (index * 101) % 256]),
];

const clampUnit = (value) => Math.min(1, Math.max(0, value));
// Linear in each channel, so trilinear interpolation reproduces it at every lattice size.
const mixChannels = ([red, green, blue]) => [green * blue, 1 - red, red * green * blue];

async function getRenderError(cubeText, mapColor, changes) {
  const expected = COLORS.map((color) =>
    mapColor(color.map((level) => level / 255)).map((value) => 255 * clampUnit(value)),
  );
  const actual = await renderColors(COLORS, { lut: addLut(cubeText), ...changes });
  return getMaxColorError(actual, expected);
}

test.each([2, 3, 16, 17, 33, 64, 65])("a 3D LUT of size %d is trilinear", async (size) => {
  const error = await getRenderError(formatLatticeCube(size, mixChannels), mixChannels);
  expect(error).toBeLessThan(TOLERANCE);
});

test.each([2, 256, 257, 4096, 65536])("a 1D LUT of size %d is linear", async (size) => {
  const mapColor = ([red, green, blue]) => [1 - red, green / 2, 0.2 + 0.7 * blue];
  const rows = Array.from({ length: size }, (_, index) => mapColor(createGray(index / (size - 1))));
  const text = [`LUT_1D_SIZE ${size}`, ...rows.map((row) => row.join(" "))].join("\n");
  expect(await getRenderError(text, mapColor)).toBeLessThan(TOLERANCE);
});

test("a 1D shaper applies before the 3D table", async () => {
  const shaperLines = ["LUT_1D_SIZE 2", "1 1 1", "0 0 0"];
  const text = formatLatticeCube(3, mixChannels, shaperLines);
  const mapColor = (color) => mixChannels(color.map((value) => 1 - value));
  expect(await getRenderError(text, mapColor)).toBeLessThan(TOLERANCE);
});

test("each channel is mapped through its own domain", async () => {
  const text = formatLatticeCube(2, undefined, ["DOMAIN_MIN 0 -1 0.25", "DOMAIN_MAX 2 1 0.75"]);
  const mapColor = ([red, green, blue]) => [red / 2, (green + 1) / 2, (blue - 0.25) * 2];
  expect(await getRenderError(text, mapColor)).toBeLessThan(TOLERANCE);
});

test("table values outside 0 to 1 are clamped only after interpolation", async () => {
  const mapColor = (color) => color.map((value) => 3 * value - 1);
  expect(await getRenderError(formatLatticeCube(2, mapColor), mapColor)).toBeLessThan(TOLERANCE);
});

test("a table of one repeated value renders that value", async () => {
  const mapColor = () => createGray(0.4);
  expect(await getRenderError(formatLatticeCube(2, mapColor), mapColor)).toBeLessThan(TOLERANCE);
});

test("intensity mixes the LUT with its input", async () => {
  const mapColor = (color) =>
    mixChannels(color).map((value, channel) => 0.3 * value + 0.7 * color[channel]);
  const text = formatLatticeCube(2, mixChannels);
  expect(await getRenderError(text, mapColor, { intensity: 30 })).toBeLessThan(TOLERANCE);
});

test("intensity 0 equals None under Light and rolloff values", async () => {
  const changes = { exposureEv: 1.35, temperature: -60, tint: 25, rolloff: 70 };
  const lut = addLut(formatLatticeCube(2, mixChannels));
  const expected = await renderColors(COLORS, changes);
  expect(await renderColors(COLORS, { ...changes, lut, intensity: 0 })).toEqual(expected);
});

test("exposure applies before the LUT", async () => {
  const lut = addLut(formatLatticeCube(2, (color) => color.map((value) => 1 - value)));
  const colors = await renderColors([createGray(118)], { lut, exposureEv: 1 });
  expect(colors).toEqual([createGray(255 - 162)]);
});
