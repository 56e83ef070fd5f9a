import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import { Platform } from "react-native";
import { CodedError } from "../utils/CodedError";
import { pickDirectory, pickFiles } from "./lutPicker";

jest.mock("expo", () => require("../../test/fakes/nativeModules").createExpoMock());
jest.mock("expo-document-picker");

const pickDirectoryAsync = jest.spyOn(Directory, "pickDirectoryAsync");

test.each([
  ["ios", true],
  ["android", false],
])(
  "on %s files of any type are picked with copyToCacheDirectory %s",
  async (platform, isCopied) => {
    jest.replaceProperty(Platform, "OS", platform);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "a", name: "a.cube" }] });

    expect(await pickFiles()).toEqual([{ uri: "a", name: "a.cube", isTemporary: isCopied }]);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: "*/*",
      multiple: true,
      copyToCacheDirectory: isCopied,
    });
  },
);

test("cancelling picks no files", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFiles()).toEqual([]);
});

test("a picked directory has its decoded name", async () => {
  pickDirectoryAsync.mockResolvedValue(new Directory("file:///drive/Film%20looks/"));
  expect(await pickDirectory()).toEqual({ uri: "file:///drive/Film%20looks/", name: "Film looks" });
});

test.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
  "%s picks no directory",
  async (code) => {
    pickDirectoryAsync.mockRejectedValue(new CodedError(code, "Cancelled"));
    expect(await pickDirectory()).toBeNull();
  },
);

test("a directory picker failure is not taken for a cancellation", async () => {
  pickDirectoryAsync.mockRejectedValue(new Error("No activity"));
  await expect(pickDirectory()).rejects.toThrow("No activity");
});
