import { getAdjustment, getGroupAdjustments } from "./adjustments";
import { formatRangeValue } from "./rangeValues";

/** Describes one group of `values` in a line: "Daylight Print · 80%", "Exposure +0.50 EV". */
export function describeGroupValues(groupKey, values, lut) {
  if (groupKey === "look") return describeLook(values, lut);
  const descriptions = getGroupAdjustments(groupKey)
    .filter(({ key, defaultValue }) => values[key] !== defaultValue)
    .map(
      (adjustment) => `${adjustment.label} ${formatRangeValue(values[adjustment.key], adjustment)}`,
    );
  return descriptions.join(" · ") || "No adjustments";
}

function describeLook({ lutId, intensity }, lut) {
  if (lut) return `${lut.name} · ${formatRangeValue(intensity, getAdjustment("intensity"))}`;
  return lutId === null ? "No LUT" : "Its LUT was deleted";
}
