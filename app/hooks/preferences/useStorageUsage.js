import { useCallback } from "react";
import { measureStorage } from "../../operations/measureStorage";
import { useGalleryState } from "../gallery/useGalleryState";
import { useAsyncValue } from "../useAsyncValue";
import { useRuntime } from "../useRuntime";

/** Returns the result of measureStorage, or undefined while it is measured or proxies are rebuilt. */
export function useStorageUsage() {
  const runtime = useRuntime();
  const isRebuilding = useGalleryState((state) => state.pendingProxyCount > 0);
  const loadUsage = useCallback(
    async () => (isRebuilding ? undefined : measureStorage(runtime)),
    [isRebuilding, runtime],
  );
  return useAsyncValue(loadUsage).value;
}
