import { getTileGrid } from "./tiles";

const MAX_TILE_SIZE = { width: 4096, height: 512 };

describe.each([
  [1, 1],
  [4097, 513],
  [9504, 6336],
  [16_000, 4000],
  [65_535, 1800],
])("an image of %d × %d", (width, height) => {
  const { strips, columns } = getTileGrid({ width, height }, MAX_TILE_SIZE);
  const getMaxLength = (spans) => Math.max(...spans.map((span) => span.length));

  test.each([
    ["strips", strips, height],
    ["columns", columns, width],
  ])("is covered exactly once by its %s", (_, spans, totalLength) => {
    const starts = spans.map(({ start }) => start);
    const ends = spans.map(({ start, length }) => start + length);
    expect([...starts, totalLength]).toEqual([0, ...ends]);
  });

  test("has no tile above the maximum size", () => {
    expect(getMaxLength(columns)).toBeLessThanOrEqual(MAX_TILE_SIZE.width);
    expect(getMaxLength(strips)).toBeLessThanOrEqual(MAX_TILE_SIZE.height);
  });

  test("fits the four strips and two tiles of an export in 64 MB", () => {
    const pixelCount = getMaxLength(strips) * (4 * width + 2 * getMaxLength(columns));
    expect(pixelCount * 4).toBeLessThanOrEqual(64e6);
  });
});
