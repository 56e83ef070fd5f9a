import { pickEditValues } from "../../utils/edit/editValues";
import { commitEdit } from "./editHistory";

export function copySettings({ database, editor, messages }, settingsId) {
  editor.store.setState({ copiedValues: pickEditValues(database.editSettings.get(settingsId)) });
  messages.showConfirmation("Settings copied");
}

export function pasteSettings(runtime, settingsId) {
  const { copiedValues } = runtime.editor.store.getState();
  const isLutDeleted =
    copiedValues.lutId !== null && !runtime.database.luts.get(copiedValues.lutId);
  commitEdit(runtime, settingsId, copiedValues);
  runtime.messages.showConfirmation(
    isLutDeleted ? "Pasted without the deleted LUT" : "Settings pasted",
  );
}
