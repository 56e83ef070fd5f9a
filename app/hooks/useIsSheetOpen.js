import { useStore } from "zustand";
import { useRuntime } from "./useRuntime";

export function useIsSheetOpen() {
  return useStore(useRuntime().sheets.store, (state) => state.openCount > 0);
}
