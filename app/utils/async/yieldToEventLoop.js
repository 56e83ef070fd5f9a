/** Resolves in a later task, so that touches and renders run between the steps of long work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
