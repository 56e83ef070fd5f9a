import { createGray, createPixelImage } from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";

const { addLut, renderColors, renderImage } = createRenderingFixture();
const ALL_LEVELS = createPixelImage(256, 8, (x, y) => [x, 255 - x, (x * 7 + y * 31) % 256]);
const MIDDLE_GRAY = createGray(118);

function getLinearLuminance(color) {
  const [red, green, blue] = color.map((level) => ((level / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test("neutral values reproduce the input bit for bit", async () => {
  expect(await renderImage(ALL_LEVELS)).toEqual(ALL_LEVELS);
});

test("a LUT at intensity 0 reproduces the input bit for bit", async () => {
  const lut = addLut(formatLatticeCube(2, () => createGray(0.5)));
  expect(await renderImage(ALL_LEVELS, { lut, intensity: 0 })).toEqual(ALL_LEVELS);
});

test("gray 118 at +1 EV is 162", async () => {
  expect(await renderColors([MIDDLE_GRAY], { exposureEv: 1 })).toEqual([createGray(162)]);
});

test("positive temperature is warmer", async () => {
  const [[red, , blue]] = await renderColors([MIDDLE_GRAY], { temperature: 50 });
  expect(red - blue).toBeGreaterThan(15);
});

test("positive tint is magenta", async () => {
  const [[red, green, blue]] = await renderColors([MIDDLE_GRAY], { tint: 50 });
  expect(Math.min(red, blue) - green).toBeGreaterThan(5);
});

test.each([
  [100, 0],
  [-100, 0],
  [0, 100],
  [0, -100],
  [100, -100],
])("temperature %d and tint %d keep gray's luminance within 1%%", async (temperature, tint) => {
  const [color] = await renderColors([MIDDLE_GRAY], { temperature, tint });
  const ratio = getLinearLuminance(color) / getLinearLuminance(MIDDLE_GRAY);
  expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
});
