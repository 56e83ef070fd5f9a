import { formatTimeLeft } from "./formatTimeLeft";

test.each([
  [3, "A few seconds left"],
  [34, "About 30 seconds left"],
  [58, "About 1 minute left"],
  [1500, "About 25 minutes left"],
])("%d seconds are shown as %s", (secondsLeft, expected) => {
  expect(formatTimeLeft(secondsLeft)).toBe(expected);
});
