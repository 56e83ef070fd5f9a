import { useSyncExternalStore } from "react";
import { useRuntime } from "./useRuntime";

export function useIsForeground() {
  const { system } = useRuntime().services;
  return useSyncExternalStore(system.subscribeToForeground, system.isForeground);
}
