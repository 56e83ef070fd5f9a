import { Album, Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { CodedError } from "../utils/CodedError";
import { createMediaLibrary } from "./mediaLibrary";

jest.mock("expo-media-library", () =>
  require("../../test/fakes/nativeModules").createMediaLibraryMock(),
);

const RESPONSES = {
  granted: { status: "granted", granted: true, accessPrivileges: "all" },
  limited: { status: "granted", granted: true, accessPrivileges: "limited" },
  denied: { status: "denied", granted: false, accessPrivileges: "none" },
  undetermined: { status: "undetermined", granted: false, accessPrivileges: "none" },
};

const uri = "file:///exports/a.jpg";
const albumName = "Printlight";
const asset = { id: "asset" };
const album = { add: jest.fn() };

function createLibraryOn(platform, { version, addOnly = "denied", fullAccess = "denied" } = {}) {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  const getResponse = async (writeOnly) => RESPONSES[writeOnly ? addOnly : fullAccess];
  getPermissionsAsync.mockImplementation(getResponse);
  requestPermissionsAsync.mockImplementation(getResponse);
  return createMediaLibrary();
}

beforeEach(() => {
  jest.clearAllMocks();
  Asset.create.mockResolvedValue(asset);
  Album.get.mockResolvedValue(null);
});

describe.each(["ios", "android"])("on %s", (platform) => {
  test("a photo without an album name is saved to the library alone", async () => {
    const result = await createLibraryOn(platform).savePhoto({ uri, albumName: null });
    expect(result).toEqual({ isInAlbum: false });
    expect(Asset.create.mock.calls).toEqual([[uri]]);
  });

  test("a failed save rejects", async () => {
    Album.get.mockResolvedValue(album);
    Asset.create.mockRejectedValueOnce(new Error("Disk full"));
    await expect(createLibraryOn(platform).savePhoto({ uri, albumName })).rejects.toThrow(
      "Disk full",
    );
  });
});

describe("on ios", () => {
  test.each([
    ["undetermined", "undetermined", false],
    ["granted", "denied", false],
    ["denied", "undetermined", true],
    ["denied", "denied", true],
  ])(
    "add-only %s with full access %s reads as denied: %s",
    async (addOnly, fullAccess, expected) => {
      expect(await createLibraryOn("ios", { addOnly, fullAccess }).isAccessDenied()).toBe(expected);
    },
  );

  test.each([
    ["granted", "granted", { canSave: true, canUseAlbum: true }],
    ["granted", "limited", { canSave: true, canUseAlbum: false }],
    ["granted", "denied", { canSave: true, canUseAlbum: false }],
    ["denied", "denied", { canSave: false, canUseAlbum: false }],
  ])("add-only %s with full access %s gives %j", async (addOnly, fullAccess, expected) => {
    const library = createLibraryOn("ios", { addOnly, fullAccess });
    expect(await library.requestSaveAccess({ needsAlbum: true })).toEqual(expected);
  });

  test("saving without an album requests add-only access alone", async () => {
    await createLibraryOn("ios").requestSaveAccess({ needsAlbum: false });
    expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
  });

  test("a missing album is created from the saved asset", async () => {
    await createLibraryOn("ios").savePhoto({ uri, albumName });
    expect(Album.create).toHaveBeenCalledWith(albumName, [asset]);
  });

  test("an existing album is reused", async () => {
    Album.get.mockResolvedValue(album);
    expect(await createLibraryOn("ios").savePhoto({ uri, albumName })).toEqual({ isInAlbum: true });
    expect(album.add).toHaveBeenCalledWith([asset]);
  });

  test("an album failure leaves the photo saved", async () => {
    Album.create.mockRejectedValueOnce(new Error("Access is limited"));
    expect(await createLibraryOn("ios").savePhoto({ uri, albumName })).toEqual({
      isInAlbum: false,
    });
  });
});

describe("on android", () => {
  test.each([
    [29, true],
    [30, false],
  ])("at API level %d a refused permission blocks saving: %s", async (version, isBlocked) => {
    const library = createLibraryOn("android", { version, addOnly: "denied" });
    expect(await library.isAccessDenied()).toBe(isBlocked);
    expect(await library.requestSaveAccess({ needsAlbum: true })).toEqual({
      canSave: !isBlocked,
      canUseAlbum: !isBlocked,
    });
  });

  test("creating the album is the only save of its first photo", async () => {
    await createLibraryOn("android").savePhoto({ uri, albumName });
    expect(Album.create).toHaveBeenCalledWith(albumName, [uri]);
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test("a photo is created directly inside an existing album", async () => {
    Album.get.mockResolvedValue(album);
    await createLibraryOn("android").savePhoto({ uri, albumName });
    expect(Asset.create.mock.calls).toEqual([[uri, album]]);
  });

  test("a failed lookup of the new album leaves the photo saved", async () => {
    Album.create.mockRejectedValueOnce(
      new CodedError("ERR_ALBUM_COULD_NOT_BE_CREATED", "Not found"),
    );
    expect(await createLibraryOn("android").savePhoto({ uri, albumName })).toEqual({
      isInAlbum: true,
    });
  });
});
