const BIN_COUNT = 64;
const LEVELS_PER_BIN = 256 / BIN_COUNT;
const MIN_CLIPPED_FRACTION = 0.005;

/**
 * Returns `channels`, the red, green and blue bin heights from 0 to 1 of RGBA `pixels`, and whether
 * any channel is clipped at each end.
 */
export function computeHistogram(pixels) {
  const levelCounts = [0, 1, 2].map((channel) => countLevels(pixels, channel));
  const binCounts = levelCounts.map(sumIntoBins);
  // A spike of clipped pixels in an end bin would flatten the rest.
  const maxCount = Math.max(1, ...binCounts.flatMap((counts) => counts.slice(1, -1)));
  const isClipped = (level) =>
    levelCounts.some((counts) => counts[level] >= (MIN_CLIPPED_FRACTION * pixels.length) / 4);

  return {
    channels: binCounts.map((counts) => counts.map((count) => Math.min(1, count / maxCount))),
    areShadowsClipped: isClipped(0),
    areHighlightsClipped: isClipped(255),
  };
}

function countLevels(pixels, channel) {
  const counts = new Uint32Array(256);
  for (let offset = channel; offset < pixels.length; offset += 4) counts[pixels[offset]] += 1;
  return counts;
}

function sumIntoBins(levelCounts) {
  const binCounts = new Array(BIN_COUNT).fill(0);
  levelCounts.forEach((count, level) => {
    binCounts[Math.floor(level / LEVELS_PER_BIN)] += count;
  });
  return binCounts;
}
