import { useRef } from "react";
import { useRuntime } from "./useRuntime";

const FAILURE_TEXT = "That didn’t work. Check that this phone has free space, then try again.";

/** Wraps `onPress` so that presses are ignored until its promise settles, and a rejection is shown. */
export function useSinglePress(onPress) {
  const { messages } = useRuntime();
  const isRunningRef = useRef(false);

  return async function handlePress() {
    if (isRunningRef.current) return;
    const result = onPress?.();
    if (!result?.then) return;

    isRunningRef.current = true;
    await result.catch(() => messages.showAlert(FAILURE_TEXT));
    isRunningRef.current = false;
  };
}
