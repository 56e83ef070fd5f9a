import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { nativeModules } from "../../test/fakes/nativeModules";
import { deleteEntry, writeBytes } from "./fileSystem";
import { joinUri } from "./fileUris";
import { createShareIntent } from "./shareIntent";

jest.mock("expo", () => require("../../test/fakes/nativeModules").createExpoMock());
jest.mock("expo-share-intent", () =>
  require("../../test/fakes/nativeModules").createShareIntentMock(),
);

function createShareIntentOn(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  return createShareIntent();
}

async function listNames(shareIntent) {
  return (await shareIntent.listSharedFiles()).map((file) => file.name);
}

describe("on ios", () => {
  const container = new Directory("file:///mock/app-group");

  function writeExtensionFile(relativePath) {
    return writeBytes(joinUri(container.uri, relativePath), Uint8Array.of(1));
  }

  beforeEach(async () => {
    jest
      .spyOn(Paths, "appleSharedContainers", "get")
      .mockReturnValue({ "group.app.printlight": container });
    await deleteEntry(container.uri);
  });

  test("two shares made before launch are listed oldest first, with their names", async () => {
    await writeExtensionFile("shared-photos/1800000000002-00000-Beach day.jpg");
    await writeExtensionFile("shared-photos/1800000000001-00001-2027-01-09.heic");
    await writeExtensionFile("shared-photos/1800000000001-00000-Zoë.jpg");
    expect(await listNames(createShareIntentOn("ios"))).toEqual([
      "Zoë.jpg",
      "2027-01-09.heic",
      "Beach day.jpg",
    ]);
  });

  test("a file that the extension is still writing is not listed", async () => {
    await writeExtensionFile("staging/0B1C");
    expect(await listNames(createShareIntentOn("ios"))).toEqual([]);
  });

  test("an attachment without a name has a null name", async () => {
    await writeExtensionFile("shared-photos/1800000000001-00000-");
    expect(await listNames(createShareIntentOn("ios"))).toEqual([null]);
  });

  test("a released file is not listed again", async () => {
    await writeExtensionFile("shared-photos/1800000000001-00000-a.jpg");
    await writeExtensionFile("shared-photos/1800000000001-00001-b.jpg");
    const shareIntent = createShareIntentOn("ios");
    const [firstFile] = await shareIntent.listSharedFiles();
    await shareIntent.releaseSharedFile(firstFile);
    expect(await listNames(shareIntent)).toEqual(["b.jpg"]);
  });
});

describe("on android", () => {
  function shareFile(contentUri, fileName) {
    nativeModules.ExpoShareIntentModule.receiveIntent({
      type: "file",
      files: [{ contentUri, fileName }],
    });
  }

  test("two shares made before launch are listed, even with equal names", async () => {
    shareFile("content://media/1", "a.jpg");
    shareFile("content://media/2", "a.jpg");
    expect(await createShareIntentOn("android").listSharedFiles()).toEqual([
      { uri: "content://media/1", name: "a.jpg", isTemporary: false },
      { uri: "content://media/2", name: "a.jpg", isTemporary: false },
    ]);
  });

  test("a file stays listed until it is released", async () => {
    const shareIntent = createShareIntentOn("android");
    shareFile("content://media/1", "a.jpg");
    shareFile("content://media/2", "b.jpg");
    const [firstFile] = await shareIntent.listSharedFiles();
    await shareIntent.releaseSharedFile(firstFile);
    expect(await listNames(shareIntent)).toEqual(["b.jpg"]);
  });

  test("a file URI from another app is ignored", async () => {
    shareFile("file:///mock/document/photos/a.jpg", "a.jpg");
    expect(await listNames(createShareIntentOn("android"))).toEqual([]);
  });

  test("a listener is called for each share until it unsubscribes", async () => {
    const shareIntent = createShareIntentOn("android");
    const listener = jest.fn();
    const unsubscribe = shareIntent.subscribe(listener);
    shareFile("content://media/1", "a.jpg");
    unsubscribe();
    shareFile("content://media/2", "b.jpg");
    await shareIntent.listSharedFiles();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
