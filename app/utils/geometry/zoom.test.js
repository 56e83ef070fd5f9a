import { getFitRect } from "./sizes";
import { clampZoom, getVisibleRegion, UNZOOMED, zoomAroundPoint } from "./zoom";

const PHOTO = { width: 4000, height: 2000 };
const BOX = { width: 400, height: 400 };
const FRAME = { boxSize: BOX, photoRect: getFitRect(PHOTO, BOX) };

test("zooming keeps the content under the point in position", () => {
  const zoom = zoomAroundPoint(UNZOOMED, 4, { x: 100, y: 180 }, FRAME);
  expect(zoom).toEqual({ scale: 4, x: 100 - 400, y: 180 - 720 });
});

test.each([
  [0.5, 1],
  [20, 8],
])("a target scale of %d is limited to %d", (targetScale, expected) => {
  expect(zoomAroundPoint(UNZOOMED, targetScale, { x: 0, y: 0 }, FRAME).scale).toBe(expected);
});

test("returning to scale 1 removes the offset", () => {
  const zoom = { scale: 4, x: -900, y: -500 };
  expect(zoomAroundPoint(zoom, 1, { x: 30, y: 70 }, FRAME)).toEqual(UNZOOMED);
});

test("a pan stops at the photo's edges", () => {
  const zoom = clampZoom({ scale: 4, x: -5000, y: 5000 }, FRAME);
  expect(zoom).toEqual({ scale: 4, x: -1200, y: -400 });
});

test("an axis on which the photo is smaller than the box stays centered", () => {
  expect(clampZoom({ scale: 1.5, x: 0, y: 80 }, FRAME).y).toBe(-100);
});

test("the visible region is given in photo pixels", () => {
  const region = getVisibleRegion({ scale: 4, x: -400, y: -600 }, FRAME, PHOTO);
  expect(region).toEqual({ x: 1000, y: 500, width: 1000, height: 1000 });
});

test("the visible region excludes the letterbox", () => {
  expect(getVisibleRegion(UNZOOMED, FRAME, PHOTO)).toEqual({ x: 0, y: 0, ...PHOTO });
});
