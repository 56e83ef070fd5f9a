import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { applyToPhotos } from "./applyToPhotos";
import { listSourcePhotos } from "./listSourcePhotos";
import { saveEditValues } from "./saveEditValues";

let runtime;
let photos;
beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 3);
});

const applyToAll = (values) =>
  applyToPhotos(runtime, Object.fromEntries(photos.map(({ id }) => [id, values])));
const getValues = (key) =>
  photos.map((photo) => runtime.database.editSettings.get(photo.settingsId)[key]);

test("a batch is one storage write", async () => {
  const setItem = jest.spyOn(runtime.services.storage, "setItem");
  await applyToAll({ tint: 20 });
  expect(setItem).toHaveBeenCalledTimes(1);
});

test("applied values are copies, so a later edit changes one photo", async () => {
  await applyToAll({ tint: 20 });
  await saveEditValues(runtime, { [photos[0].settingsId]: { tint: 5 } });
  expect(getValues("tint")).toEqual([5, 20, 20]);
});

test("Undo restores each photo's own values", async () => {
  await saveEditValues(runtime, { [photos[1].settingsId]: { tint: -7 } });
  await applyToAll({ tint: 20 });
  await runtime.messages.store.getState().confirmation.action.onPress();
  expect(getValues("tint")).toEqual([0, -7, 0]);
});

test("the id of a deleted LUT is stored as null", async () => {
  await applyToAll({ lutId: "deleted" });
  expect(getValues("lutId")).toEqual([null, null, null]);
});

test("edited photos are offered first as the source", async () => {
  await saveEditValues(runtime, { [photos[2].settingsId]: { rolloff: 1 } });
  expect(listSourcePhotos(runtime).map(({ photo }) => photo.fileName)).toEqual([
    "3.jpg",
    "1.jpg",
    "2.jpg",
  ]);
});
