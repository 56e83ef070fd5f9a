/**
 * A run of rows or columns.
 * @typedef {{ start: number, length: number }} Span
 */

function splitIntoSpans(totalLength, maxLength) {
  const spanCount = Math.ceil(totalLength / maxLength);
  return Array.from({ length: spanCount }, (_, index) => {
    const start = Math.floor((totalLength * index) / spanCount);
    const end = Math.floor((totalLength * (index + 1)) / spanCount);
    return { start, length: end - start };
  });
}

/**
 * Divides an image into tiles within `maxTileSize`. A bitmap file is read in strips of whole rows,
 * so strips get shorter as the image gets wider, and hold about as many pixels as the largest tile.
 * @returns {{ strips: Span[], columns: Span[] }}
 */
export function getTileGrid({ width, height }, maxTileSize) {
  const maxRowCount = Math.ceil((maxTileSize.width * maxTileSize.height) / width);
  return {
    strips: splitIntoSpans(height, Math.min(maxTileSize.height, maxRowCount)),
    columns: splitIntoSpans(width, maxTileSize.width),
  };
}
