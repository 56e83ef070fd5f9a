import { useCallback } from "react";
import { readPhotoInformation } from "../../operations/photos/readPhotoInformation";
import { useAsyncValue } from "../useAsyncValue";
import { useRuntime } from "../useRuntime";

export function usePhotoInformation({ localCopyPath }) {
  const runtime = useRuntime();
  return useAsyncValue(
    useCallback(() => readPhotoInformation(runtime, localCopyPath), [localCopyPath, runtime]),
  );
}
