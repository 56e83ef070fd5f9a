import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { readFileSync } from "node:fs";
import { getCacheUri, getDocumentUri, getSize, writeBytes } from "../app/services/fileSystem";
import { STARTER_LUT } from "../app/utils/session/starterLut";
import { nativeModules } from "./fakes/nativeModules";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo", () => require("./fakes/nativeModules").createExpoMock());
jest.mock("expo-media-library", () => require("./fakes/nativeModules").createMediaLibraryMock());
jest.mock("expo-share-intent", () => require("./fakes/nativeModules").createShareIntentMock());
jest.mock("expo-splash-screen");

const BUNDLED_LUT_URI = "file:///mock/bundle/daylight-print.cube";
const starterLutBytes = readFileSync(require.resolve("../assets/luts/daylight-print.cube"));
const leftoverUri = getCacheUri("ImagePicker/1.jpg");

async function launchApp() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findByText("No photos yet", {}, { timeout: 30_000 });
}

beforeAll(async () => {
  await writeBytes(BUNDLED_LUT_URI, starterLutBytes);
  await writeBytes(leftoverUri, Uint8Array.of(1));
  jest.spyOn(Asset, "loadAsync").mockResolvedValue([{ localUri: BUNDLED_LUT_URI }]);
  require("../index");
});

test("the splash screen stays until the app has launched", async () => {
  hideAsync.mockClear();
  const launch = launchApp();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hideAsync).not.toHaveBeenCalled();
  await launch;
  expect(hideAsync).toHaveBeenCalled();
});

test("launching stores the bundled starter LUT", async () => {
  await launchApp();
  expect(await getSize(getDocumentUri(STARTER_LUT.filePath))).toBe(starterLutBytes.length);
});

test("launching excludes the document directory from backup", async () => {
  await launchApp();
  expect(nativeModules.PlatformFiles.excludeFromBackup).toHaveBeenCalledWith(getDocumentUri(""));
});

test("a picker copy left by an earlier run is deleted", async () => {
  expect(await getSize(leftoverUri)).toBeNull();
});
