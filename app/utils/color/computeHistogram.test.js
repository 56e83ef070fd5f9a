import { createGray, createPixelImage } from "../../../test/helpers/pixelImages";
import { computeHistogram } from "./computeHistogram";

const computeFromColors = (getColor) =>
  computeHistogram(createPixelImage(1000, 1, getColor).pixels);

test("each channel peaks in the bin of its level", () => {
  const { channels } = computeFromColors(() => [200, 100, 20]);
  expect(channels.map((binHeights) => binHeights.indexOf(1))).toEqual([50, 25, 5]);
});

test.each([
  [[0, 10, 10], { areShadowsClipped: true, areHighlightsClipped: false }],
  [[200, 200, 255], { areShadowsClipped: false, areHighlightsClipped: true }],
  [[1, 128, 254], { areShadowsClipped: false, areHighlightsClipped: false }],
])("1%% of pixels at %j gives %j", (color, expected) => {
  expect(computeFromColors((x) => (x < 10 ? color : createGray(128)))).toMatchObject(expected);
});

test("a few specular pixels do not count as clipping", () => {
  expect(computeFromColors((x) => createGray(x < 2 ? 255 : 128)).areHighlightsClipped).toBe(false);
});

test("a clipped majority does not flatten the other bins", () => {
  expect(computeFromColors((x) => createGray(x < 900 ? 255 : 128)).channels[0][32]).toBe(1);
});
