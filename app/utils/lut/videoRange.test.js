import { decodeCube } from "./decodeCube";

const BLACK = 64 / 1023;
const WHITE = 940 / 1023;
const IDENTITY = "LUT_1D_SIZE 2\n0 0 0\n1 1 1\n";

/** Applies the red channel of a two-entry 1D table. */
function applyCurve({ domainMin, domainMax, table }, input) {
  const fraction = (input - domainMin[0]) / (domainMax[0] - domainMin[0]);
  return table[0] + fraction * (table[3] - table[0]);
}

test.each([
  ["LUT_IN_VIDEO_RANGE", 0, BLACK],
  ["LUT_IN_VIDEO_RANGE", 1, WHITE],
  ["LUT_OUT_VIDEO_RANGE", BLACK, 0],
  ["LUT_OUT_VIDEO_RANGE", WHITE, 1],
  ["LUT_IN_VIDEO_RANGE\nLUT_OUT_VIDEO_RANGE", 0.2, 0.2],
])("an identity table with %j maps %d to %d", (keywords, input, expected) => {
  expect(applyCurve(decodeCube(`${keywords}\n${IDENTITY}`), input)).toBeCloseTo(expected, 6);
});

test("with a shaper, video range applies to its input and to the 3D table's output", () => {
  const keywords = "LUT_IN_VIDEO_RANGE\nLUT_OUT_VIDEO_RANGE\nLUT_3D_SIZE 2\n";
  const cube = decodeCube(keywords + IDENTITY + `${WHITE} 0 0\n`.repeat(8));
  expect(applyCurve(cube.shaper, 0)).toBeCloseTo(BLACK, 6);
  expect(cube.domainMin).toEqual([0, 0, 0]);
  expect(cube.table[0]).toBeCloseTo(1, 6);
});

test("a video range keyword with a value is rejected", () => {
  expect(() => decodeCube(`LUT_IN_VIDEO_RANGE 0\n${IDENTITY}`)).toThrow(
    "line 1: expected no value",
  );
});
