/** The groups of an edit, in the order of the editor's tabs. `icon` is an Ionicons name. */
export const ADJUSTMENT_GROUPS = [
  { key: "look", label: "Look", icon: "color-filter" },
  { key: "light", label: "Light", icon: "sunny" },
  { key: "film", label: "Film", icon: "film" },
];

const PERCENT_RANGE = { min: 0, max: 100, step: 1, defaultValue: 0, unit: "" };
const SIGNED_RANGE = { ...PERCENT_RANGE, min: -100 };
const EXPOSURE_RANGE = { min: -3, max: 3, step: 0.05, defaultValue: 0, unit: " EV" };

/** Drives the sliders, Reset, the edited badge, record validation and batch apply. */
export const ADJUSTMENTS = [
  {
    key: "intensity",
    group: "look",
    label: "Intensity",
    ...PERCENT_RANGE,
    defaultValue: 100,
    unit: "%",
  },
  { key: "exposureEv", group: "light", label: "Exposure", ...EXPOSURE_RANGE },
  { key: "temperature", group: "light", label: "Temperature", ...SIGNED_RANGE },
  { key: "tint", group: "light", label: "Tint", ...SIGNED_RANGE },
  { key: "rolloff", group: "film", label: "Rolloff", ...PERCENT_RANGE },
  { key: "softness", group: "film", label: "Softness", ...PERCENT_RANGE },
  { key: "halation", group: "film", label: "Halation", ...PERCENT_RANGE },
];

export function getAdjustment(key) {
  return ADJUSTMENTS.find((adjustment) => adjustment.key === key);
}

export function getGroupAdjustments(groupKey) {
  return ADJUSTMENTS.filter((adjustment) => adjustment.group === groupKey);
}
