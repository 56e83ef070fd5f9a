/** Formats `byteCount` in the decimal units that both phones' storage settings use. */
export function formatByteCount(byteCount) {
  if (byteCount >= 999.5e6) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 9.95e6) return `${Math.round(byteCount / 1e6)} MB`;
  if (byteCount > 999e3) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
