// DaVinci Resolve's LUT_IN_VIDEO_RANGE and LUT_OUT_VIDEO_RANGE declare that a LUT's input or output
// has black at 64 and white at 940 of 1023. Photos use the full range, so both are rescaled.

const VIDEO_BLACK = 64 / 1023;
const VIDEO_WHITE = 940 / 1023;

function convertToFullRange(value) {
  return (value - VIDEO_BLACK) / (VIDEO_WHITE - VIDEO_BLACK);
}

function expandDomain({ domainMin, domainMax }) {
  return {
    domainMin: domainMin.map(convertToFullRange),
    domainMax: domainMax.map(convertToFullRange),
  };
}

function expandInput(cube) {
  if (cube.shaper === null) return expandDomain(cube);
  return { shaper: { ...cube.shaper, ...expandDomain(cube.shaper) } };
}

/** Returns `cube` with full-range input and output, whatever its `header` declares. */
export function expandVideoRange(cube, { keywords }) {
  return {
    ...cube,
    ...(keywords.LUT_IN_VIDEO_RANGE && expandInput(cube)),
    ...(keywords.LUT_OUT_VIDEO_RANGE && { table: cube.table.map(convertToFullRange) }),
  };
}
