import { createGray, getMaxColorError } from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";
import { INPUT_SPACES } from "../utils/color/inputSpaces";

const { addLut, renderColors } = createRenderingFixture();
const LOG_SPACE_KEYS = INPUT_SPACES.filter(({ isLog }) => isLog).map(({ key }) => key);

/** Returns the 10-bit code value that the LUT receives for gray `level`, near `expectedCode`. */
async function readCodeValue(inputSpaceKey, level, expectedCode, exposureEv = 0) {
  // An identity table over 51 code values, so five 8-bit steps of output are one code value.
  const firstCode = expectedCode - 25;
  const domainLines = [
    `DOMAIN_MIN ${createGray(firstCode / 1023).join(" ")}`,
    `DOMAIN_MAX ${createGray((firstCode + 51) / 1023).join(" ")}`,
  ];
  const lut = addLut(formatLatticeCube(2, undefined, domainLines), inputSpaceKey);
  const [[, green]] = await renderColors([createGray(level)], { lut, exposureEv });
  return firstCode + green / 5;
}

describe.each([
  ["s-log3", 95, 420],
  ["v-log", 128, 433],
  ["f-log", 95, 470],
  ["f-log2", 95, 400],
  ["logc3", 95, 400],
  ["d-log", 95, 408],
  ["apple-log", 154, 500],
])("%s", (key, blackCode, middleGrayCode) => {
  test(`encodes black as its published code value ${blackCode}`, async () => {
    expect(await readCodeValue(key, 0, blackCode)).toBeCloseTo(blackCode, 0);
  });

  test(`encodes middle gray as its published code value ${middleGrayCode}`, async () => {
    const code = await readCodeValue(key, 255, middleGrayCode, Math.log2(0.18));
    expect(Math.abs(code - middleGrayCode)).toBeLessThan(0.7);
  });
});

test.each(LOG_SPACE_KEYS)(
  "a %s LUT that leaves its output in log returns every gray",
  async (key) => {
    const ramp = Array.from({ length: 256 }, (_, level) => createGray(level));
    const colors = await renderColors(ramp, { lut: addLut(formatLatticeCube(2), key) });
    expect(getMaxColorError(colors, ramp)).toBeLessThanOrEqual(1);
  },
);

test("white is expanded to a reflectance of 4 before a log LUT", async () => {
  const expectedCode = 420 + 261.5 * Math.log10(4.01 / 0.19);
  expect(await readCodeValue("s-log3", 255, expectedCode)).toBeCloseTo(expectedCode, 0);
});

test("a Display P3 LUT receives sRGB red as 234 in its red channel", async () => {
  const text = formatLatticeCube(2, ([red]) => createGray(red));
  const colors = await renderColors([[255, 0, 0]], { lut: addLut(text, "display-p3") });
  expect(colors).toEqual([createGray(234)]);
});

test("the output of a Display P3 LUT is converted back to sRGB", async () => {
  const colors = [[255, 0, 0], [20, 200, 90], [3, 4, 250], createGray(128)];
  const lut = addLut(formatLatticeCube(2), "display-p3");
  expect(getMaxColorError(await renderColors(colors, { lut }), colors)).toBe(0);
});
