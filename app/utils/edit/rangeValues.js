/** @typedef {{ min: number, max: number, step: number, defaultValue: number, unit: string }} Range */

const MINUS_SIGN = "−";

function getDecimalCount(range) {
  return Number.isInteger(range.step) ? 0 : 2;
}

/** Clamps `value` to `range` and rounds it to a step. iOS sliders report 32-bit floats. */
export function roundToStep(value, range) {
  const steppedValue = Math.round(value / range.step) * range.step;
  const clampedValue = Math.min(range.max, Math.max(range.min, steppedValue));
  return Number(clampedValue.toFixed(getDecimalCount(range)));
}

/** Formats `value` with its unit, and with a sign when `range` includes negative values. */
export function formatRangeValue(value, range) {
  const magnitude = Math.abs(value).toFixed(getDecimalCount(range)) + range.unit;
  if (value < 0) return MINUS_SIGN + magnitude;
  return value > 0 && range.min < 0 ? `+${magnitude}` : magnitude;
}
