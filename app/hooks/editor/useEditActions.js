import { useStore } from "zustand";
import {
  commitEdit,
  getEditHistory,
  redoEdit,
  undoEdit,
} from "../../operations/editor/editHistory";
import { copySettings, pasteSettings } from "../../operations/editor/settingsClipboard";
import { areEditValuesEqual, NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { useRuntime } from "../useRuntime";

/** The toolbar's actions on the EditSettings record `settings`, and which of them apply. */
export function useEditActions(settings) {
  const runtime = useRuntime();
  const editorState = useStore(runtime.editor.store);
  const { past, future } = getEditHistory(editorState, settings);

  return {
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    canReset: !areEditValuesEqual(settings, NEUTRAL_VALUES),
    canPaste: editorState.copiedValues !== null,
    onUndo: () => undoEdit(runtime, settings.id),
    onRedo: () => redoEdit(runtime, settings.id),
    onReset: () => commitEdit(runtime, settings.id, NEUTRAL_VALUES),
    onCopy: () => copySettings(runtime, settings.id),
    onPaste: () => pasteSettings(runtime, settings.id),
  };
}
