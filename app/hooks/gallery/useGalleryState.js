import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

export function useGalleryState(selector) {
  return useStore(useRuntime().gallery.store, selector);
}
