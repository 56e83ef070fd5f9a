import { useCallback, useState } from "react";
import { computeHistogram } from "../../utils/color/computeHistogram";
import { useAsyncValue } from "../useAsyncValue";
import { useRecord } from "../useRecord";
import { useRuntime } from "../useRuntime";

const SAMPLE_SIZE = 256;

/** Returns the histogram of `photo` edited with `values`, or the previous one until it is ready. */
export function useHistogram(photo, values) {
  const { renderer } = useRuntime();
  const lut = useRecord("luts", values.lutId);
  const loadHistogram = useCallback(async () => {
    const { pixels } = await renderer.readProxyPixels({ photo, values, lut, maxSize: SAMPLE_SIZE });
    return computeHistogram(pixels);
  }, [lut, photo, renderer, values]);

  const { value, error } = useAsyncValue(loadHistogram);
  const [histogram, setHistogram] = useState(null);
  if (value && value !== histogram) setHistogram(value);
  return error ? null : histogram;
}
