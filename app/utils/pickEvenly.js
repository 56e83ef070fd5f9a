/** Returns at most `maxCount` of `items`, evenly spaced from the first to the last. */
export function pickEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)]);
}
