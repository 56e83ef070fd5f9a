const CURVE_ROW_LENGTH = 256;

/**
 * Positions the tables of a LUT in one texture; the size of an absent table is 0.
 *
 * The texture has two planes of `planeHeight` rows: the high bytes of each 16-bit value, then the
 * low bytes. In a plane, the 1D curve wraps over the first rows. From row `gridTop`, the blue
 * slices of the 3D lattice form a grid, because 65 slices in one row would exceed 4096 pixels.
 */
export function getTextureLayout({ curveSize, latticeSize }) {
  const columnCount = Math.max(1, Math.ceil(Math.sqrt(latticeSize)));
  const width = Math.max(columnCount * latticeSize, Math.min(curveSize, CURVE_ROW_LENGTH));
  const gridTop = Math.ceil(curveSize / width);
  const planeHeight = gridTop + Math.ceil(latticeSize / columnCount) * latticeSize;
  return { width, height: 2 * planeHeight, planeHeight, gridTop, columnCount };
}
