import { createStore } from "zustand/vanilla";

/** The export state that is not stored. The job itself is the only record of `exportJobs`. */
export function createExportState() {
  return {
    store: createStore(() => ({
      /** The parameter of openExportSheet, while the sheet is open. */
      sheetRequest: null,
      isAccessDenied: false,
      canUseAlbum: false,
      isRunning: false,
      isPaused: false,
      secondsLeft: null,
    })),
  };
}
