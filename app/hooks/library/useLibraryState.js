import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

export function useLibraryState(selector) {
  return useStore(useRuntime().library.store, selector);
}
