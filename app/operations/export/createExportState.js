import { createStore } from "zustand/vanilla";

export function createExportState() {
  return { store: createStore(() => ({ sheetRequest: null })) };
}
