import { readFileSync } from "node:fs";
import { createGray } from "../../test/helpers/pixelImages";
import { createRenderingFixture } from "../../test/helpers/renderingFixture";

const { addLut, renderColors } = createRenderingFixture();
const lut = addLut(readFileSync(require.resolve("../../assets/luts/daylight-print.cube")));

test("highlights are warm", async () => {
  const [[red, , blue]] = await renderColors([createGray(210)], { lut });
  expect(red - blue).toBeGreaterThan(10);
});

test("shadows are cool", async () => {
  const [[red, , blue]] = await renderColors([createGray(40)], { lut });
  expect(blue - red).toBeGreaterThan(4);
});

test.each([
  ["gray", createGray(0), createGray(255)],
  ["sky", [40, 100, 190], [220, 232, 245]],
])("a %s gradient has no jump between adjacent colors", async (_, start, end) => {
  const gradient = Array.from({ length: 256 }, (__, index) =>
    start.map((level, channel) => Math.round(level + ((end[channel] - level) * index) / 255)),
  );
  const levels = (await renderColors(gradient, { lut })).flat();
  const steps = levels.slice(3).map((level, index) => Math.abs(level - levels[index]));
  expect(Math.max(...steps)).toBeLessThanOrEqual(3);
});
