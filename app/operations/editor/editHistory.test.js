import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { STARTER_LUT_ID } from "../../utils/session/starterLut";
import { saveEditValues } from "../edits/saveEditValues";
import { commitEdit, redoEdit, undoEdit } from "./editHistory";
import { copySettings, pasteSettings } from "./settingsClipboard";

let runtime;
let firstId;
let secondId;
beforeEach(async () => {
  runtime = await launchRuntime();
  [firstId, secondId] = (await addPhotos(runtime, 2)).map((photo) => photo.settingsId);
  commitEdit(runtime, firstId, { lutId: STARTER_LUT_ID });
  commitEdit(runtime, firstId, { tint: 20 });
});

const getSettings = (settingsId) => runtime.database.editSettings.get(settingsId);

test("undo reverts one step", () => {
  undoEdit(runtime, firstId);
  expect(getSettings(firstId)).toMatchObject({ lutId: STARTER_LUT_ID, tint: 0 });
});

test("redo restores an undone step", () => {
  undoEdit(runtime, firstId);
  redoEdit(runtime, firstId);
  expect(getSettings(firstId).tint).toBe(20);
});

test("a new edit discards the redo steps", () => {
  undoEdit(runtime, firstId);
  commitEdit(runtime, firstId, { rolloff: 5 });
  redoEdit(runtime, firstId);
  expect(getSettings(firstId)).toMatchObject({ tint: 0, rolloff: 5 });
});

test("an edit that changes nothing adds no step", () => {
  commitEdit(runtime, firstId, { tint: 20 });
  undoEdit(runtime, firstId);
  expect(getSettings(firstId).tint).toBe(0);
});

test("each photo has its own history", () => {
  commitEdit(runtime, secondId, { tint: -7 });
  undoEdit(runtime, firstId);
  expect([getSettings(firstId).tint, getSettings(secondId).tint]).toEqual([0, -7]);
});

test("a change from outside the editor is undone as one step", () => {
  saveEditValues(runtime, { [firstId]: { halation: 60 } });
  undoEdit(runtime, firstId);
  expect(getSettings(firstId)).toMatchObject({ tint: 20, halation: 0 });
});

test("undo does not restore a deleted LUT", () => {
  commitEdit(runtime, firstId, { lutId: null });
  runtime.database.luts.remove([STARTER_LUT_ID]);
  undoEdit(runtime, firstId);
  expect(getSettings(firstId).lutId).toBeNull();
});

test("paste applies the values as they were copied", () => {
  copySettings(runtime, firstId);
  commitEdit(runtime, firstId, { tint: 99 });
  pasteSettings(runtime, secondId);
  expect(getSettings(secondId)).toMatchObject({ id: secondId, lutId: STARTER_LUT_ID, tint: 20 });
});

test("a paste is one undo step", () => {
  copySettings(runtime, firstId);
  pasteSettings(runtime, secondId);
  undoEdit(runtime, secondId);
  expect(getSettings(secondId)).toMatchObject({ lutId: null, tint: 0 });
});

test("pasting settings whose LUT was deleted says so", () => {
  copySettings(runtime, firstId);
  runtime.database.luts.remove([STARTER_LUT_ID]);
  pasteSettings(runtime, secondId);
  expect(runtime.messages.store.getState().confirmation.text).toBe(
    "Pasted without the deleted LUT",
  );
});
