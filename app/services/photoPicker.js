import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import { pickDocuments } from "./pickDocuments";

/** @typedef {import("./pickDocuments").PickedFile} PickedFile */

/** Android's picker fails to launch with a higher limit. */
const ANDROID_MAX_SELECTION_COUNT = 100;

/** With these options both platforms copy the file without decoding it. */
const ORIGINAL_FILE_OPTIONS = {
  mediaTypes: ["images"],
  allowsMultipleSelection: true,
  allowsEditing: false,
  quality: 1,
  preferredAssetRepresentationMode: "current",
  exif: false,
  base64: false,
};

function toPickedFiles(result) {
  const assets = result?.assets ?? [];
  return assets.map(({ uri, fileName }) => ({ uri, name: fileName ?? null, isTemporary: true }));
}

export function createPhotoPicker() {
  const isAndroid = Platform.OS === "android";
  const maxSelectionCount = isAndroid ? ANDROID_MAX_SELECTION_COUNT : Infinity;

  return {
    /** The most photos that one `pickFromLibrary` call can return. */
    maxSelectionCount,

    /** Whether the system removes GPS values from what `pickFromLibrary` returns. */
    stripsLocation: isAndroid,

    /**
     * Opens the system photo picker, which needs no permission. Some pickers ignore `limit`.
     *
     * @returns {Promise<PickedFile[]>} Empty when the user cancels.
     */
    async pickFromLibrary({ limit }) {
      // A selectionLimit of 0 means unlimited.
      if (limit < 1) return [];
      const selectionLimit = Math.min(limit, maxSelectionCount);
      const result = await launchImageLibraryAsync({ ...ORIGINAL_FILE_OPTIONS, selectionLimit });
      return toPickedFiles(result);
    },

    /**
     * Opens the document picker. On Android this route keeps GPS values, unless the user refuses
     * the permission that is requested first.
     *
     * @returns {Promise<PickedFile[]>} Empty when the user cancels.
     */
    async pickFromFiles() {
      if (isAndroid) {
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION);
      }
      return pickDocuments("image/*");
    },

    /**
     * Recovers a selection made while Android had destroyed the app's activity.
     *
     * @returns {Promise<PickedFile[]>}
     */
    async getPendingPhotos() {
      return toPickedFiles(await getPendingResultAsync());
    },
  };
}
