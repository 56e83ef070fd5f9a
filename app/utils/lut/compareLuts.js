/** The comparator of the library's order. */
export function compareLuts(first, second) {
  return first.sortIndex - second.sortIndex;
}
