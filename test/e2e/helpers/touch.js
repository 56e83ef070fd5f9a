const { ADJUSTMENTS } = require("../../../app/utils/edit/adjustments");
const { QUALITY_RANGE } = require("../../../app/utils/session/options");

// A `target` is a locator, which stands for its center, or { x, y } in page coordinates.

const MOVE_STEP_COUNT = 10;
// The browser implementation of the slider keeps half a thumb clear at each end of its track.
const SLIDER_THUMB_SIZE = 20;

const sessionsByPage = new WeakMap();

async function dispatchTouch(page, type, points) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
  await sessionsByPage.get(page).send("Input.dispatchTouchEvent", { type, touchPoints });
}

async function getStableBox(locator) {
  // Waits for the element to be visible, to stop moving and to accept touches.
  await locator.scrollIntoViewIfNeeded();
  await locator.page().getByTestId("double-tap-guard").first().waitFor({ state: "detached" });
  return locator.boundingBox();
}

async function resolvePoint(target) {
  if ("x" in target) return target;
  const { x, y, width, height } = await getStableBox(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Performs one gesture. `getPoints(progress)` gives the fingers for `progress` from 0 to 1. */
async function moveFingers(page, getPoints, stepCount = MOVE_STEP_COUNT) {
  await dispatchTouch(page, "touchStart", getPoints(0));
  for (let step = 1; step <= stepCount; step++) {
    await dispatchTouch(page, "touchMove", getPoints(step / stepCount));
  }
  await dispatchTouch(page, "touchEnd", []);
}

/** Puts a finger on `target`, and resolves to an async function that lifts it. */
async function holdTouch(page, target) {
  await dispatchTouch(page, "touchStart", [await resolvePoint(target)]);
  return () => dispatchTouch(page, "touchEnd", []);
}

async function tapTouch(page, target, { tapCount = 1 } = {}) {
  const { x, y } = await resolvePoint(target);
  // Queued together, so that a slow machine cannot stretch a double tap into two single taps.
  await Promise.all(Array.from({ length: tapCount }, () => page.touchscreen.tap(x, y)));
}

async function dragTouch(page, target, { deltaX = 0, deltaY = 0, stepCount }) {
  const { x, y } = await resolvePoint(target);
  await moveFingers(
    page,
    (progress) => [{ x: x + deltaX * progress, y: y + deltaY * progress }],
    stepCount,
  );
}

/** Moves two fingers around `target` from `startDistance` apart to `scale` times that. */
async function pinchTouch(page, target, { scale, startDistance = 80, stepCount }) {
  const { x, y } = await resolvePoint(target);
  function getPoints(progress) {
    const radius = (startDistance / 2) * (1 + (scale - 1) * progress);
    return [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
  }
  await moveFingers(page, getPoints, stepCount);
}

/** Drags the slider whose label is `label` to `value`. */
async function setSlider(page, label, value) {
  const slider = page.getByRole("slider", { name: label, exact: true }).last();
  const { min, max } = ADJUSTMENTS.find((range) => range.label === label) ?? QUALITY_RANGE;
  const { width } = await getStableBox(slider);
  const deltaX = ((value - min) / (max - min) - 0.5) * (width - SLIDER_THUMB_SIZE);
  await dragTouch(page, slider, { deltaX, stepCount: 3 });
}

module.exports = { dragTouch, holdTouch, pinchTouch, setSlider, tapTouch };
