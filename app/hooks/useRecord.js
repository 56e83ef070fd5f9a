import { useStore } from "zustand";
import { useRuntime } from "./useRuntime";

/** Returns the record with `id` or null, and renders again only when that record changes. */
export function useRecord(collectionName, id) {
  const { store } = useRuntime().database[collectionName];
  return useStore(store, (state) => state.recordsById.get(id) ?? null);
}
