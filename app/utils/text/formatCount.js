/** Formats `count` with its noun: "1 photo", "2,000 LUTs". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}
