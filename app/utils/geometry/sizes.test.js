import { alignToPixels, getFitRect } from "./sizes";

test("a very thin photo is at least one device pixel high", () => {
  const rect = getFitRect({ width: 6000, height: 2 }, { width: 400, height: 400 });
  expect(alignToPixels(rect, 2)).toEqual({ x: 0, y: 200, width: 400, height: 0.5 });
});
