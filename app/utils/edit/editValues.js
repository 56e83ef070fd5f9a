import { ADJUSTMENT_GROUPS, ADJUSTMENTS, getGroupAdjustments } from "./adjustments";

/**
 * An edit as a plain value: an EditSettings record without `id` and `updatedAt`.
 * @typedef {object} EditValues
 * @property {string | null} lutId
 * @property {number} intensity
 * @property {number} exposureEv
 * @property {number} temperature
 * @property {number} tint
 * @property {number} rolloff
 * @property {number} softness
 * @property {number} halation
 */

export const ALL_GROUP_KEYS = ADJUSTMENT_GROUPS.map((group) => group.key);

/** @type {EditValues} */
export const NEUTRAL_VALUES = Object.freeze({
  lutId: null,
  ...Object.fromEntries(ADJUSTMENTS.map(({ key, defaultValue }) => [key, defaultValue])),
});

function getGroupValueKeys(groupKey) {
  const adjustmentKeys = getGroupAdjustments(groupKey).map((adjustment) => adjustment.key);
  return groupKey === "look" ? ["lutId", ...adjustmentKeys] : adjustmentKeys;
}

/** Copies the values of `groupKeys` out of `source`, which may be a whole record. */
export function pickEditValues(source, groupKeys = ALL_GROUP_KEYS) {
  return Object.fromEntries(groupKeys.flatMap(getGroupValueKeys).map((key) => [key, source[key]]));
}

export function areEditValuesEqual(first, second) {
  return Object.keys(NEUTRAL_VALUES).every((key) => first[key] === second[key]);
}

export function isGroupEdited(values, groupKey) {
  // Intensity has no effect without a LUT.
  if (groupKey === "look") return values.lutId !== null;
  return getGroupValueKeys(groupKey).some((key) => values[key] !== NEUTRAL_VALUES[key]);
}

export function isEdited(values) {
  return ALL_GROUP_KEYS.some((groupKey) => isGroupEdited(values, groupKey));
}
