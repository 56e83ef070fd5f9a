import { getConditions } from "../device/conditions";
import { assertWritable } from "../device/diskSpace";
import { saveFile } from "../files/savedFiles";

export const mediaLibrary = {
  isAccessDenied: async () => getConditions().access === "denied",

  async requestSaveAccess({ needsAlbum }) {
    const { access } = getConditions();
    return { canSave: access !== "denied", canUseAlbum: needsAlbum && access === "full" };
  },

  async savePhoto({ uri, albumName }) {
    const { access } = getConditions();
    if (access === "denied") throw new Error("Photo library access is denied");
    assertWritable(uri);
    const isInAlbum = albumName !== null && access === "full";
    await saveFile(uri, { destination: "library", albumName: isInAlbum ? albumName : null });
    return { isInAlbum };
  },
};
