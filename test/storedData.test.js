import { createFakeDevice } from "./fakes/createFakeServices";
import version1 from "./fixtures/storedDataVersion1.json";
import { getAlertTexts, launchRuntime, listFileUris } from "./helpers/runtimeFixture";

// A fixture is never edited. A new format version adds its own, and this one must still open.

const documentUris = version1.documentPaths.map((path) => `file:///documents/${path}`);

let runtime;
beforeEach(async () => {
  const device = createFakeDevice();
  Object.entries(version1.storage).forEach(([key, value]) =>
    device.items.set(key, JSON.stringify(value)),
  );
  documentUris.forEach((uri) => device.files.set(uri, new Uint8Array(1)));
  runtime = await launchRuntime(device);
});

test.each(Object.entries(version1.storage))(
  "version 1 of %s opens with every value",
  (key, { records }) => {
    expect(runtime.database[key.replace("printlight.", "")].getAll()).toMatchObject(records);
  },
);

test("version 1 opens with every file", () => {
  expect(listFileUris(runtime, "file:///documents/")).toEqual(documentUris);
});

test("version 1 opens without a message", () => {
  expect(getAlertTexts(runtime)).toEqual([]);
});
