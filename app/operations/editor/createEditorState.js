import { createStore } from "zustand/vanilla";

/** Undo histories and copied settings last until the app closes. */
export function createEditorState() {
  return { store: createStore(() => ({ historiesBySettingsId: {}, copiedValues: null })) };
}
