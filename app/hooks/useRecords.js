import { useStore } from "zustand";
import { useRuntime } from "./useRuntime";

/** Returns every record of a collection, and renders again when any of them changes. */
export function useRecords(collectionName) {
  return useStore(useRuntime().database[collectionName].store, (state) => state.records);
}
