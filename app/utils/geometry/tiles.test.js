import { getTileGrid } from "./tiles";

const MAX_TILE_SIZE = { width: 4096, height: 512 };
const OVERLAP = 16;

describe.each([
  [1, 1],
  [4097, 513],
  [9504, 6336],
  [16_000, 4000],
  [65_535, 1800],
])("an image of %d × %d", (width, height) => {
  const { strips, columns } = getTileGrid({ width, height }, MAX_TILE_SIZE, OVERLAP);
  const getMaxLength = (spans) => Math.max(...spans.map((span) => span.paddedLength));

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

  test("has no strip above 16 MB", () => {
    expect(getMaxLength(strips) * width * 4).toBeLessThanOrEqual(16e6);
  });
});
