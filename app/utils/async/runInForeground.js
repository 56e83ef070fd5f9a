import { waitForForeground } from "./waitForForeground";

/**
 * Resolves to the result of a call of `render` that started and ended in the foreground.
 * iOS discards GPU work in the background without an error, so any other result may be blank.
 */
export async function runInForeground(system, render) {
  if (!system.isForeground()) await waitForForeground(system);
  const result = await render();
  return system.isForeground() ? result : runInForeground(system, render);
}
