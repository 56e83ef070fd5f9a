import { useAsyncValue } from "./useAsyncValue";
import { useRuntime } from "./useRuntime";

/** Returns false once the phone has reported that it has no HEIC encoder. */
export function useHeicSupport() {
  const { value, error } = useAsyncValue(useRuntime().services.photoCodec.isHeicSupported);
  return value ?? !error;
}
