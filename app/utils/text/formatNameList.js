/** Lists the first `maxCount` of `names` and counts the rest, as in "A, B and 3 more". */
export function formatNameList(names, maxCount) {
  const listedNames = names.slice(0, maxCount).join(", ");
  const remainingCount = names.length - maxCount;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}
