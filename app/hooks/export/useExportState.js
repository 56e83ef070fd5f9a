import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

export function useExportState() {
  return useStore(useRuntime().exporting.store);
}
