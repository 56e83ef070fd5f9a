import { readFileSync } from "node:fs";
import {
  addPhotos,
  getAlertTexts,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { decodeCube } from "../../utils/lut/decodeCube";
import { STARTER_LUT } from "../../utils/session/starterLut";
import { saveEditValues } from "../edits/saveEditValues";

let runtime;
let photos;
beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 2);
  await saveEditValues(runtime, { [photos[0].settingsId]: { lutId: STARTER_LUT.id, tint: 9 } });
});

function restartWithCorruptValues(...collectionNames) {
  collectionNames.forEach((name) => runtime.device.items.set(`printlight.${name}`, "{corrupt"));
  return launchRuntime(runtime.device);
}

test("the starter's record describes the bundled file", () => {
  const { kind, size, domainMin, domainMax } = decodeCube(
    readFileSync("assets/luts/daylight-print.cube", "utf8"),
  );
  expect(STARTER_LUT).toMatchObject({ kind, size, domainMin, domainMax });
});

test("the document directory is excluded from backup", () => {
  expect(runtime.services.platformFiles.excludeFromBackup).toHaveBeenCalledWith(
    "file:///documents/",
  );
});

test("a normal restart changes no stored value and shows no message", async () => {
  const expectedItems = new Map(runtime.device.items);
  const restarted = await launchRuntime(runtime.device);
  expect(runtime.device.items).toEqual(expectedItems);
  expect(getAlertTexts(restarted)).toEqual([]);
});

test.each([[["luts"]], [["preferences"]], [["luts", "preferences"]]])(
  "the starter is listed once after %j is corrupted",
  async (names) => {
    const { database } = await restartWithCorruptValues(...names);
    expect(database.luts.getAll().map((lut) => lut.id)).toEqual([STARTER_LUT.id]);
  },
);

test("corrupt photo records are rebuilt from disk and keep their edits", async () => {
  const { database } = await restartWithCorruptValues("photos", "luts");
  expect(database.photos.getAll()).toEqual(photos);
  expect(database.editSettings.get(photos[0].settingsId)).toMatchObject({
    lutId: STARTER_LUT.id,
    tint: 9,
  });
});

test("corrupt edits become neutral", async () => {
  const { database } = await restartWithCorruptValues("editSettings");
  expect(database.editSettings.get(photos[0].settingsId)).toMatchObject({ lutId: null, tint: 0 });
});

test("the user is told about corruption once", async () => {
  const restarted = await restartWithCorruptValues("photos", "editSettings");
  expect(getAlertTexts(restarted)).toEqual([expect.stringContaining("damaged")]);
  expect(getAlertTexts(await launchRuntime(runtime.device))).toEqual([]);
});

test("no original is deleted when records and sidecars are all corrupt", async () => {
  const uris = listFileUris(runtime, "file:///documents/");
  const isSidecar = (uri) => uri.endsWith(".json");
  uris.filter(isSidecar).forEach((uri) => runtime.device.files.set(uri, new Uint8Array(4)));
  await restartWithCorruptValues("photos", "luts");
  expect(listFileUris(runtime, "file:///documents/")).toEqual(
    uris.filter((uri) => !isSidecar(uri)),
  );
});

test("a photo whose file has gone is kept and marked as missing", async () => {
  runtime.device.files.delete(`file:///documents/${photos[1].localCopyPath}`);
  const { gallery, database } = await launchRuntime(runtime.device);
  expect(database.photos.getAll()).toHaveLength(2);
  expect(gallery.store.getState().missingPhotoIds).toEqual(new Set([photos[1].id]));
});

test("Retry on the write failure alert stores the change and clears the alert", async () => {
  const setItem = jest
    .spyOn(runtime.services.storage, "setItem")
    .mockRejectedValue(new Error("full"));
  await saveEditValues(runtime, { [photos[0].settingsId]: { tint: 30 } });
  setItem.mockRestore();
  await runtime.messages.store.getState().alerts[0].action.onPress();
  const { database } = await launchRuntime(runtime.device);
  expect(database.editSettings.get(photos[0].settingsId).tint).toBe(30);
  expect(getAlertTexts(runtime)).toEqual([]);
});
