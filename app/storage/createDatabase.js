import { compareLuts } from "../utils/lut/compareLuts";
import {
  editSettingsSchema,
  exportJobSchema,
  lutSchema,
  photoSchema,
  preferencesSchema,
  presetSchema,
} from "../utils/session/recordSchemas";
import { createCollection } from "./createCollection";
import { createFileCollection } from "./createFileCollection";

/** Returns every collection by name. `onWriteResult(name, isStored)` follows each write. */
export function createDatabase({ storage, fileSystem }, onWriteResult) {
  function getOptions(name, schema) {
    return { storage, name, schema, onWriteResult: (isStored) => onWriteResult(name, isStored) };
  }

  return {
    photos: createFileCollection({
      ...getOptions("photos", photoSchema),
      fileSystem,
      pathField: "localCopyPath",
      compareRecords: (first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt),
    }),
    luts: createFileCollection({
      ...getOptions("luts", lutSchema),
      fileSystem,
      pathField: "filePath",
      compareRecords: compareLuts,
    }),
    editSettings: createCollection(getOptions("editSettings", editSettingsSchema)),
    presets: createCollection(getOptions("presets", presetSchema)),
    exportJobs: createCollection(getOptions("exportJobs", exportJobSchema)),
    preferences: createCollection(getOptions("preferences", preferencesSchema)),
  };
}
