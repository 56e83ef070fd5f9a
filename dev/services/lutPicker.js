import { isAndroid } from "../device/conditions";
import {
  copyPickedFile,
  registerExternalDirectory,
  registerExternalFile,
} from "../files/pickedFiles";
import { showPickerSheet } from "../picker/showPickerSheet";
import { LUT_SAMPLES } from "../samples/sampleLuts";

export const lutPicker = {
  async pickFiles() {
    const files = await showPickerSheet({ title: "Files", samples: LUT_SAMPLES });
    return Promise.all(files.map(isAndroid() ? registerExternalFile : copyPickedFile));
  },

  async pickDirectory() {
    const files = await showPickerSheet({
      title: "Folders",
      samples: LUT_SAMPLES,
      isDirectory: true,
    });
    return files.length > 0 ? registerExternalDirectory(files) : null;
  },
};
