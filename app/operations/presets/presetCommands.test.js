import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { STARTER_LUT } from "../../utils/session/starterLut";
import { undoEdit } from "../editor/editHistory";
import { removePhotos } from "../photos/removePhotos";
import { applyPreset, savePreset } from "./presetCommands";

const values = { ...NEUTRAL_VALUES, lutId: STARTER_LUT.id, tint: 8, halation: 30 };

let runtime;
let photo;
let preset;
beforeEach(async () => {
  runtime = await launchRuntime();
  [photo] = await addPhotos(runtime, 1);
  await savePreset(runtime, "Evening", values);
  [preset] = runtime.database.presets.getAll();
});

const getSettings = () => runtime.database.editSettings.get(photo.settingsId);

test("a preset outlives the photos and a restart", async () => {
  await removePhotos(runtime, [photo]);
  const { database } = await launchRuntime(runtime.device);
  expect(database.presets.getAll()).toMatchObject([{ name: "Evening", values }]);
});

test("applying a preset sets every value", () => {
  applyPreset(runtime, photo.settingsId, preset);
  expect(getSettings()).toMatchObject(values);
});

test("applying a preset is one undo step", () => {
  applyPreset(runtime, photo.settingsId, preset);
  undoEdit(runtime, photo.settingsId);
  expect(getSettings()).toMatchObject(NEUTRAL_VALUES);
});

test("a preset whose LUT was deleted applies its other values", async () => {
  await runtime.database.luts.removeWithFiles([STARTER_LUT.id]);
  applyPreset(runtime, photo.settingsId, preset);
  expect(getSettings()).toMatchObject({ ...values, lutId: null });
});
