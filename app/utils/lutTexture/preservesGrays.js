const GRAY_TOLERANCE = 0.02;

/**
 * Returns whether a 3D cube leaves every gray unchanged. Such a LUT converts the gamut and not the
 * curve, so when its input is log, its output is log too.
 */
export function preservesGrays({ kind, shaper, size, domainMin, domainMax, table }) {
  if (kind !== "3D" || shaper) return false;
  const diagonalStride = 3 * (1 + size + size * size);
  return Array.from({ length: size }).every((_, index) =>
    domainMin.every((min, channel) => {
      const input = min + ((domainMax[channel] - min) * index) / (size - 1);
      return Math.abs(table[index * diagonalStride + channel] - input) < GRAY_TOLERANCE;
    }),
  );
}
