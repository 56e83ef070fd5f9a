/** Formats `byteCount` in the decimal units that both phones' storage settings use. */
export function formatByteCount(byteCount) {
  if (byteCount >= 999.5e6) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 999.5e3) return `${Math.round(byteCount / 1e6)} MB`;
  return `${Math.round(byteCount / 1e3)} KB`;
}
