import { createFakeCodecs } from "./createFakeCodecs";
import { createFakeSystem } from "./createFakeSystem";
import { createMemoryFileSystem } from "./createMemoryFileSystem";
import { createMemoryStorage } from "./createMemoryStorage";

export const SHARED_DIRECTORY_URI = "file:///app-group/";
const STARTER_LUT_URI = "file:///bundle/starter.cube";
const STARTER_LUT_TEXT = "LUT_1D_SIZE 2\n0.1 0 0\n1 1 0.9\n";

/** Returns what outlives the app's process. Pass the same device again to simulate a restart. */
export function createFakeDevice() {
  return {
    files: new Map([[STARTER_LUT_URI, new TextEncoder().encode(STARTER_LUT_TEXT)]]),
    items: new Map(),
    /** `{ name, bytes, albumName }` of each photo saved to the photo library. */
    savedPhotos: [],
  };
}

export function createFakeServices(device = createFakeDevice()) {
  const fileSystem = createMemoryFileSystem(device.files);

  return {
    fileSystem,
    ...createFakeCodecs(fileSystem),
    storage: createMemoryStorage(device.items),
    system: createFakeSystem(),
    photoPicker: {
      maxSelectionCount: Infinity,
      stripsLocation: false,
      pickFromLibrary: jest.fn(async () => []),
      pickFromFiles: jest.fn(async () => []),
      getPendingPhotos: jest.fn(async () => []),
    },
    lutPicker: { pickFiles: jest.fn(async () => []), pickDirectory: jest.fn(async () => null) },
    mediaLibrary: {
      isAccessDenied: jest.fn(async () => false),
      requestSaveAccess: jest.fn(async ({ needsAlbum }) => ({
        canSave: true,
        canUseAlbum: needsAlbum,
      })),
      async savePhoto({ uri, albumName }) {
        device.savedPhotos.push({
          name: uri.split("/").at(-1),
          bytes: await fileSystem.readBytes(uri),
          albumName,
        });
        return { isInAlbum: albumName !== null };
      },
    },
    shareIntent: {
      async listSharedFiles() {
        const entries = await fileSystem.listDirectory(SHARED_DIRECTORY_URI);
        return entries.map(({ uri, name }) => ({ uri, name, isTemporary: true }));
      },
      releaseSharedFile: (file) => fileSystem.deleteEntry(file.uri),
      subscribe: () => () => {},
    },
    platformFiles: {
      shareFiles: jest.fn(async () => {}),
      excludeFromBackup: jest.fn(async () => {}),
    },
    bundledAssets: { getStarterLutUri: async () => STARTER_LUT_URI },
    haptics: { playSelection: jest.fn(), playToggle: jest.fn(), playCompletion: jest.fn() },
  };
}
