import { CUBE_TEXT, getImportedLuts, importFiles } from "../../../test/helpers/lutFixture";
import {
  addPhotos,
  getAlertTexts,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { STARTER_LUT_ID } from "../../utils/session/starterLut";
import { commitEdit, undoEdit } from "../editor/editHistory";
import { copySettings, pasteSettings } from "../editor/settingsClipboard";
import { deleteLuts } from "./deleteLuts";

let runtime;
let lut;
let settingsIds;

const getLutIds = () => settingsIds.map((id) => runtime.database.editSettings.get(id).lutId);

beforeEach(async () => {
  runtime = await launchRuntime();
  settingsIds = (await addPhotos(runtime, 2)).map((photo) => photo.settingsId);
  await importFiles(runtime, { "Warm.cube": CUBE_TEXT });
  [lut] = getImportedLuts(runtime);
  commitEdit(runtime, settingsIds[0], { lutId: lut.id });
  commitEdit(runtime, settingsIds[1], { lutId: STARTER_LUT_ID });
});

test("only the photos that used a deleted LUT lose it, with a notice", async () => {
  await deleteLuts(runtime, [lut]);
  expect(getLutIds()).toEqual([null, STARTER_LUT_ID]);
  expect(getAlertTexts(runtime)).toEqual(["1 LUT deleted. 1 photo now has no LUT."]);
});

test("a deleted LUT leaves none of its files", async () => {
  await deleteLuts(runtime, [lut]);
  expect(listFileUris(runtime, "file:///").filter((uri) => uri.includes(lut.id))).toEqual([]);
});

test("the starter is never deleted", async () => {
  await deleteLuts(runtime, runtime.database.luts.getAll());
  expect(runtime.database.luts.getAll()).toMatchObject([{ id: STARTER_LUT_ID }]);
});

test("Undo does not restore the id of a deleted LUT", async () => {
  await deleteLuts(runtime, [lut]);
  undoEdit(runtime, settingsIds[0]);
  expect(getLutIds()[0]).toBeNull();
});

test("Paste does not restore the id of a deleted LUT", async () => {
  copySettings(runtime, settingsIds[0]);
  await deleteLuts(runtime, [lut]);
  pasteSettings(runtime, settingsIds[1]);
  expect(getLutIds()[1]).toBeNull();
});
