import { getAdjustment } from "./adjustments";
import { formatRangeValue, roundToStep } from "./rangeValues";

const exposure = getAdjustment("exposureEv");

test("a 32-bit float is rounded to its step", () => {
  expect(roundToStep(Math.fround(0.35), exposure)).toBe(0.35);
});

test("a value outside the range is clamped", () => {
  expect(roundToStep(-4, exposure)).toBe(-3);
});

test("a value just below zero rounds to positive zero", () => {
  expect(roundToStep(-0.001, exposure)).toBe(0);
});

test.each([
  ["exposureEv", 0.5, "+0.50 EV"],
  ["exposureEv", 0, "0.00 EV"],
  ["tint", -20, "−20"],
  ["intensity", 80, "80%"],
])("%s %d is formatted as %s", (key, value, expected) => {
  expect(formatRangeValue(value, getAdjustment(key))).toBe(expected);
});
