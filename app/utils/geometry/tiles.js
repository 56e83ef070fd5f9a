const MIN_SPAN_LENGTH = 16;

/**
 * A run of rows or columns. It is rendered from its padded run, which includes the blur's overlap.
 * @typedef {{ start: number, length: number, paddedStart: number, paddedLength: number }} Span
 */

function splitIntoSpans(totalLength, maxPaddedLength, overlap) {
  const maxLength = Math.max(MIN_SPAN_LENGTH, maxPaddedLength - 2 * overlap);
  const spanCount = totalLength <= maxPaddedLength ? 1 : Math.ceil(totalLength / maxLength);
  return Array.from({ length: spanCount }, (_, index) => {
    const start = Math.floor((totalLength * index) / spanCount);
    const end = Math.floor((totalLength * (index + 1)) / spanCount);
    const paddedStart = Math.max(0, start - overlap);
    const paddedEnd = Math.min(totalLength, end + overlap);
    return { start, length: end - start, paddedStart, paddedLength: paddedEnd - paddedStart };
  });
}

/**
 * Divides an image into tiles within `maxTileSize`. A bitmap file is read in strips of whole rows,
 * so strips get shorter as the image gets wider, and hold about as many pixels as the largest tile.
 * @returns {{ strips: Span[], columns: Span[] }}
 */
export function getTileGrid({ width, height }, maxTileSize, overlap) {
  const maxRowCount = Math.floor((maxTileSize.width * maxTileSize.height) / width);
  return {
    strips: splitIntoSpans(height, Math.min(maxTileSize.height, maxRowCount), overlap),
    columns: splitIntoSpans(width, maxTileSize.width, overlap),
  };
}
