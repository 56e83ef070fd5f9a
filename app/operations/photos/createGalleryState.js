import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

/** The gallery's state that is not stored, and the queues that keep its background work serial. */
export function createGalleryState() {
  return {
    store: createStore(() => ({
      isSelecting: false,
      isPicking: false,
      isAccessDenied: false,
      /** Counts of queued files. Cancel skips the files whose index is below `cancelledCount`. */
      importProgress: { doneCount: 0, totalCount: 0, cancelledCount: 0 },
      /** `{ name, reason }` for each file that could not be imported. */
      importFailures: [],
      missingPhotoIds: new Set(),
      pendingProxyCount: 0,
    })),
    importQueue: pLimit(1),
    shareQueue: pLimit(1),
    inboxQueue: pLimit(1),
    proxyQueue: pLimit(1),
  };
}
