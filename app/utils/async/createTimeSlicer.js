import { yieldToEventLoop } from "./yieldToEventLoop";

const SLICE_MILLISECONDS = 8;

/**
 * Returns a function to await between small steps of long work. It yields only once per time
 * slice, because React Native runs a timer no sooner than the next frame.
 */
export function createTimeSlicer() {
  let sliceStart = performance.now();
  return async function yieldWhenDue() {
    if (performance.now() - sliceStart < SLICE_MILLISECONDS) return;
    await yieldToEventLoop();
    sliceStart = performance.now();
  };
}
