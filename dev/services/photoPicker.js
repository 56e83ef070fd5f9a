import { isAndroid } from "../device/conditions";
import { copyPickedFile, registerExternalFile } from "../files/pickedFiles";
import { showPickerSheet } from "../picker/showPickerSheet";
import { PHOTO_SAMPLES } from "../samples/samplePhotos";

const ANDROID_MAX_SELECTION_COUNT = 100;

export const photoPicker = {
  get maxSelectionCount() {
    return isAndroid() ? ANDROID_MAX_SELECTION_COUNT : Infinity;
  },

  get stripsLocation() {
    return isAndroid();
  },

  /** Validates `limit` but does not enforce it, because some system pickers ignore it too. */
  async pickFromLibrary({ limit }) {
    if (!(limit >= 1)) throw new RangeError(`limit must be at least 1, received ${limit}`);
    const files = await showPickerSheet({ title: "Photos", samples: PHOTO_SAMPLES });
    return Promise.all(files.slice(0, photoPicker.maxSelectionCount).map(copyPickedFile));
  },

  async pickFromFiles() {
    const files = await showPickerSheet({ title: "Files", samples: PHOTO_SAMPLES });
    return files.map(registerExternalFile);
  },

  getPendingPhotos: async () => [],
};
