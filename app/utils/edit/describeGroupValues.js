import { getAdjustment, getGroupAdjustments } from "./adjustments";
import { formatRangeValue } from "./rangeValues";

const NO_BREAK_SPACE = "\u00a0";

/** Describes one group of `values` in a line: "Daylight Print · 80%", "Exposure +0.50 EV". */
export function describeGroupValues(groupKey, values, lut) {
  if (groupKey === "look") return describeLook(values, lut);
  const descriptions = getGroupAdjustments(groupKey)
    .filter(({ key, defaultValue }) => values[key] !== defaultValue)
    .map(
      (adjustment) => `${adjustment.label} ${formatRangeValue(values[adjustment.key], adjustment)}`,
    );
  return (
    descriptions.map((text) => text.replaceAll(" ", NO_BREAK_SPACE)).join(" · ") || "No adjustments"
  );
}

function describeLook({ lutId, intensity }, lut) {
  if (lut) return `${lut.name} · ${formatRangeValue(intensity, getAdjustment("intensity"))}`;
  return lutId === null ? "No LUT" : "Its LUT was deleted";
}
