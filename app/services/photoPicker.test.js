import { getDocumentAsync } from "expo-document-picker";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import { createPhotoPicker } from "./photoPicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

function createPickerOn(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  return createPhotoPicker();
}

beforeEach(() => {
  jest.clearAllMocks();
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

test.each([
  ["ios", 500, 500],
  ["android", 500, 100],
  ["android", 10, 10],
])("on %s a limit of %d opens the picker with %d", async (platform, limit, expectedLimit) => {
  await createPickerOn(platform).pickFromLibrary({ limit });
  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(expectedLimit);
});

test("a limit of 0 opens no picker", async () => {
  await createPickerOn("ios").pickFromLibrary({ limit: 0 });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("the picker is asked for unconverted files", async () => {
  await createPickerOn("ios").pickFromLibrary({ limit: 1 });
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: "current",
  });
});

test("cancelling picks no photos", async () => {
  expect(await createPickerOn("ios").pickFromLibrary({ limit: 5 })).toEqual([]);
});

test("library photos are temporary copies with their original names", async () => {
  const assets = [{ uri: "file:///cache/1.jpeg", fileName: "IMG_1.HEIC" }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  expect(await createPickerOn("android").pickFromLibrary({ limit: 5 })).toEqual([
    { uri: "file:///cache/1.jpeg", name: "IMG_1.HEIC", isTemporary: true },
  ]);
});

test("Android picks from Files after the location permission is refused", async () => {
  const request = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  const assets = [{ uri: "content://media/1", name: "a.jpg" }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  const files = await createPickerOn("android").pickFromFiles();

  expect(request).toHaveBeenCalledWith("android.permission.ACCESS_MEDIA_LOCATION");
  expect(files).toEqual([{ uri: "content://media/1", name: "a.jpg", isTemporary: false }]);
});

test("a selection that outlived the activity is recovered", async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///1.jpeg" }] });
  expect(await createPickerOn("android").getPendingPhotos()).toEqual([
    { uri: "file:///1.jpeg", name: null, isTemporary: true },
  ]);
});

test("no pending result gives no photos", async () => {
  getPendingResultAsync.mockResolvedValue(null);
  expect(await createPickerOn("ios").getPendingPhotos()).toEqual([]);
});
