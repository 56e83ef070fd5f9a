import { createStore } from "zustand/vanilla";

/** Undo histories, copied settings and the histogram toggle last until the app closes. */
export function createEditorState() {
  return {
    store: createStore(() => ({
      historiesBySettingsId: {},
      copiedValues: null,
      isHistogramShown: false,
    })),
  };
}
