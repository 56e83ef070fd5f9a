import { getAdjustment, getGroupAdjustments } from "./adjustments";
import { formatRangeValue } from "./rangeValues";

/** Describes one group of `values` in a line: "Daylight Print · 80%", "Exposure +0.50 EV". */
export function describeGroupValues(groupKey, values, lut) {
  if (groupKey === "look") {
    return lut
      ? `${lut.name} · ${formatRangeValue(values.intensity, getAdjustment("intensity"))}`
      : "No LUT";
  }
  const descriptions = getGroupAdjustments(groupKey)
    .filter(({ key, defaultValue }) => values[key] !== defaultValue)
    .map(
      (adjustment) => `${adjustment.label} ${formatRangeValue(values[adjustment.key], adjustment)}`,
    );
  return descriptions.join(" · ") || "No adjustments";
}
