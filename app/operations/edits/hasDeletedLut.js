/** Whether the edit `values` name a LUT that is not in the library. */
export function hasDeletedLut({ database }, values) {
  return Boolean(values.lutId) && !database.luts.get(values.lutId);
}
