import { pickEditValues } from "../../utils/edit/editValues";
import { hasDeletedLut } from "../edits/hasDeletedLut";
import { commitEdit } from "./editHistory";

export function copySettings({ database, editor, messages }, settingsId) {
  editor.store.setState({ copiedValues: pickEditValues(database.editSettings.get(settingsId)) });
  messages.showConfirmation("Settings copied");
}

export function pasteSettings(runtime, settingsId) {
  const { copiedValues } = runtime.editor.store.getState();
  const isLutDeleted = hasDeletedLut(runtime, copiedValues);
  commitEdit(runtime, settingsId, copiedValues);
  runtime.messages.showConfirmation(
    isLutDeleted ? "Pasted without the deleted LUT" : "Settings pasted",
  );
}
