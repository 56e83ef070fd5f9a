import { useEffect, useState } from "react";
import { applyBatchSettings } from "../../operations/edits/applyBatchSettings";
import { useRuntime } from "../useRuntime";

/** Runs applyBatchSettings, and cancels it on unmount. `measuredCount` is null unless it is measuring. */
export function useBatchApply(onFinish) {
  const runtime = useRuntime();
  const [controller] = useState(() => new AbortController());
  const [measuredCount, setMeasuredCount] = useState(null);
  useEffect(() => () => controller.abort(), [controller]);

  async function applyBatch(batch) {
    const { signal } = controller;
    if (batch.shouldMatchBrightness) setMeasuredCount(0);
    await applyBatchSettings(runtime, { ...batch, signal, onProgress: setMeasuredCount });
    if (!signal.aborted) onFinish();
  }

  return { applyBatch, measuredCount };
}
