import { getSwipeTarget, resistOverscroll } from "./paging";

test.each([
  ["a short slow drag returns to its page", { distance: 0.1, velocity: 0 }, 2],
  ["a long drag turns the page", { distance: 0.4, velocity: 0 }, 3],
  ["a short flick turns the page", { distance: -0.1, velocity: -2 }, 1],
  ["a fast flick turns only one page", { distance: 0.6, velocity: 30 }, 3],
  ["the last page stays", { distance: 0.4, velocity: 3, pageCount: 3 }, 2],
])("%s", (_, swipe, expectedIndex) => {
  expect(getSwipeTarget({ startIndex: 2, pageCount: 9, ...swipe })).toBe(expectedIndex);
});

test("a flick back after a drag returns to its page", () => {
  expect(getSwipeTarget({ startIndex: 2, distance: 0.4, velocity: -9, pageCount: 9 })).toBe(2);
});

test("a drag past the first page is resisted", () => {
  expect(resistOverscroll(-0.5, 3)).toBeCloseTo(-0.15);
});
