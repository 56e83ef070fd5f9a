import { preventAutoHideAsync } from "expo-splash-screen";
import * as photoCodec from "../../modules/photo-codec";
import { excludeFromBackup, shareFiles } from "../../modules/platform-files";
import * as bundledAssets from "./bundledAssets";
import * as fileSystem from "./fileSystem";
import * as haptics from "./haptics";
import * as jpegEncoder from "./jpegEncoder";
import * as lutPicker from "./lutPicker";
import { createMediaLibrary } from "./mediaLibrary";
import { createPhotoPicker } from "./photoPicker";
import { createShareIntent } from "./shareIntent";
import * as storage from "./storage";
import * as system from "./system";

/** Where Expo's packages write their copies. A failed pick or a killed process leaves some. */
const PACKAGE_CACHE_DIRECTORIES = ["DocumentPicker", "ImageManipulator", "ImagePicker"];

function deletePackageCaches() {
  const uris = PACKAGE_CACHE_DIRECTORIES.map(fileSystem.getCacheUri);
  // A failure costs only disk space, until the next launch.
  Promise.allSettled(uris.map(fileSystem.deleteEntry));
}

/**
 * Creates everything that the app needs from the phone. Call it once, before the first render: it
 * holds the splash screen until `system.hideSplashScreen`. Files are named by URI strings.
 */
export function createDeviceServices() {
  preventAutoHideAsync();
  deletePackageCaches();
  return {
    bundledAssets,
    fileSystem,
    haptics,
    jpegEncoder,
    lutPicker,
    mediaLibrary: createMediaLibrary(),
    photoCodec,
    photoPicker: createPhotoPicker(),
    platformFiles: { excludeFromBackup, shareFiles },
    shareIntent: createShareIntent(),
    storage,
    system,
  };
}
