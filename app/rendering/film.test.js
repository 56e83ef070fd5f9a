import {
  createGray,
  createLampImage,
  createPixelImage,
  getImageDifference,
  getPixel,
} from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";

const { addLut, renderColors, renderImage } = createRenderingFixture();
const RAMP = Array.from({ length: 256 }, (_, level) => createGray(level));

async function renderLevels(colors, edit) {
  return (await renderColors(colors, edit)).map(([red]) => red);
}

describe("rolloff", () => {
  test("leaves pixels below the knee bit-identical", async () => {
    const colors = [...RAMP.slice(0, 192), [255, 0, 0], [0, 255, 0], [255, 120, 255]];
    expect(await renderColors(colors, { rolloff: 100 })).toEqual(colors);
  });

  test("leaves a clipped color below the knee unchanged", async () => {
    const colors = [[255, 60, 40]];
    const expected = await renderColors(colors, { exposureEv: 2 });
    expect(await renderColors(colors, { exposureEv: 2, rolloff: 100 })).toEqual(expected);
  });

  test.each([0, 1, 3])("keeps a ramp monotonic at +%d EV", async (exposureEv) => {
    const levels = await renderLevels(RAMP, { exposureEv, rolloff: 100 });
    expect(levels).toEqual([...levels].sort((first, second) => first - second));
  });

  test("compresses white to 240", async () => {
    expect(await renderLevels([createGray(255)], { rolloff: 100 })).toEqual([240]);
  });

  test("at 0 lets +1 EV clip the highlights to one level", async () => {
    expect(new Set(await renderLevels(RAMP.slice(188), { exposureEv: 1 })).size).toBe(1);
  });

  test.each([
    ["None", null],
    ["a LUT", addLut(formatLatticeCube(2))],
  ])("at 100 recovers the highlights that +1 EV clips, with %s", async (_, lut) => {
    const levels = await renderLevels(RAMP.slice(188), { lut, exposureEv: 1, rolloff: 100 });
    expect(new Set(levels).size).toBeGreaterThanOrEqual(12);
  });
});

describe("halation", () => {
  /** Returns the fraction of the middle row that halation reddens by more than 10 steps. */
  async function measureHaloWidth(width, height) {
    const input = createLampImage(width, height);
    const output = await renderImage(input, { halation: 100 });
    const getRedGain = (x) =>
      getPixel(output, x, height / 2)[0] - getPixel(input, x, height / 2)[0];
    const gains = Array.from({ length: width }, (_, x) => getRedGain(x));
    return gains.filter((gain) => gain > 10).length / width;
  }

  test("leaves a flat 235 image unchanged", async () => {
    const image = createPixelImage(24, 16, () => createGray(235));
    expect(await renderImage(image, { halation: 100 })).toEqual(image);
  });

  test("surrounds a lamp with a red-orange glow", async () => {
    const input = createLampImage(96, 64);
    const before = getPixel(input, 52, 32);
    const after = getPixel(await renderImage(input, { halation: 100 }), 52, 32);
    const [redGain, greenGain, blueGain] = after.map((level, channel) => level - before[channel]);
    expect(redGain).toBeGreaterThan(2 * greenGain);
    expect(greenGain).toBeGreaterThan(blueGain + 5);
  });

  test("does not tint the shaded folds of white cloth", async () => {
    const cloth = createPixelImage(96, 64, (x) => createGray(x % 8 === 0 ? 190 : 250));
    const output = await renderImage(cloth, { halation: 100 });
    expect(getImageDifference(output, cloth).max).toBeLessThanOrEqual(1);
  });

  test("has the same relative width at sizes 4× apart", async () => {
    const ratio = (await measureHaloWidth(192, 128)) / (await measureHaloWidth(768, 512));
    expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
  });
});

describe("softness", () => {
  test("leaves a flat image unchanged, borders included", async () => {
    const image = createPixelImage(600, 400, () => [201, 87, 143]);
    expect(getImageDifference(await renderImage(image, { softness: 100 }), image).max).toBe(0);
  });

  test("at 100 lowers the contrast of one-pixel lines by 15%", async () => {
    const lines = createPixelImage(800, 600, (x) => createGray(x % 2 === 0 ? 0 : 200));
    const output = await renderImage(lines, { softness: 100 });
    const contrast = getPixel(output, 401, 300)[0] - getPixel(output, 400, 300)[0];
    expect(Math.abs(contrast - 0.85 * 200)).toBeLessThanOrEqual(2);
  });
});
