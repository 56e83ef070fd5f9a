import { Album, Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

/**
 * @typedef {object} MediaLibrary
 * @property {() => Promise<boolean>} isAccessDenied Whether the user has refused the access that
 *   saving needs. Never prompts.
 * @property {(params: { needsAlbum: boolean }) => Promise<{ canSave: boolean, canUseAlbum: boolean }>}
 *   requestSaveAccess Prompts for the least access that serves.
 * @property {(params: { uri: string, albumName: string | null }) => Promise<{ isInAlbum: boolean }>}
 *   savePhoto Saves the file unchanged, named after the last segment of `uri`. Rejects only when
 *   the photo was not saved, so a retry never makes a duplicate.
 */

// Values of the permission functions' `writeOnly` parameter.
const ADD_ONLY = true;
const FULL_ACCESS = false;

const FIRST_API_LEVEL_WITHOUT_PERMISSION = 30;

const iosMediaLibrary = {
  async isAccessDenied() {
    const responses = [await getPermissionsAsync(ADD_ONLY), await getPermissionsAsync(FULL_ACCESS)];
    const statuses = responses.map((response) => response.status);
    return statuses.includes("denied") && !statuses.includes("granted");
  },

  async requestSaveAccess({ needsAlbum }) {
    if (needsAlbum) {
      const { granted, accessPrivileges } = await requestPermissionsAsync(FULL_ACCESS);
      if (granted) return { canSave: true, canUseAlbum: accessPrivileges === "all" };
    }
    const { granted } = await requestPermissionsAsync(ADD_ONLY);
    return { canSave: granted, canUseAlbum: false };
  },

  async savePhoto({ uri, albumName }) {
    // `Asset.create(uri, album)` can reject after it has saved, so the album is a second step.
    const asset = await Asset.create(uri);
    if (!albumName) return { isInAlbum: false };
    try {
      const album = await Album.get(albumName);
      await (album ? album.add([asset]) : Album.create(albumName, [asset]));
      return { isInAlbum: true };
    } catch {
      return { isInAlbum: false };
    }
  },
};

const androidMediaLibrary = {
  async isAccessDenied() {
    if (Platform.Version >= FIRST_API_LEVEL_WITHOUT_PERMISSION) return false;
    const { status } = await getPermissionsAsync(ADD_ONLY);
    return status === "denied";
  },

  async requestSaveAccess() {
    const canSave =
      Platform.Version >= FIRST_API_LEVEL_WITHOUT_PERMISSION ||
      (await requestPermissionsAsync(ADD_ONLY)).granted;
    return { canSave, canUseAlbum: canSave };
  },

  async savePhoto({ uri, albumName }) {
    if (!albumName) {
      await Asset.create(uri);
      return { isInAlbum: false };
    }
    // An album is a directory here, and adding a saved photo to it would move or copy the file.
    const album = await Album.get(albumName);
    try {
      await (album ? Asset.create(uri, album) : Album.create(albumName, [uri]));
    } catch (error) {
      // This code comes from the lookup that follows a successful save into the directory.
      if (error.code !== "ERR_ALBUM_COULD_NOT_BE_CREATED") throw error;
    }
    return { isInAlbum: true };
  },
};

/** @returns {MediaLibrary} */
export function createMediaLibrary() {
  return Platform.OS === "ios" ? iosMediaLibrary : androidMediaLibrary;
}
