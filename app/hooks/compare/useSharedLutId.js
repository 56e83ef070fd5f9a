import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

/** Returns the `lutId` that all of `photos` have, or undefined when they differ. */
export function useSharedLutId(photos) {
  return useStore(useRuntime().database.editSettings.store, ({ recordsById }) => {
    const [lutId, ...otherIds] = new Set(
      photos.map((photo) => recordsById.get(photo.settingsId).lutId),
    );
    return otherIds.length === 0 ? lutId : undefined;
  });
}
