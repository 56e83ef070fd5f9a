import {
  deleteLocalEntry,
  getLocalUri,
  listLocalDirectory,
  moveLocalFile,
  writeLocalFile,
} from "../files/localFiles";
import { createSamplePhotos } from "../samples/samplePhotos";

// A shared file is stored as "<time><index>-<name>", so that names sort in arrival order.
const SHARED_DIRECTORY = "shared";

const listeners = new Set();

/** Delivers `files` (File objects) as the system share sheet does. */
export async function sendShare(files) {
  const time = Date.now();
  for (const [index, file] of files.entries()) {
    const storedName = `${time}${String(index).padStart(4, "0")}-${file.name}`;
    // Written elsewhere first, so that a concurrent listing never sees an incomplete file.
    const stagingUri = getLocalUri(`staging/${storedName}`);
    await writeLocalFile(stagingUri, file);
    await moveLocalFile(stagingUri, getLocalUri(`${SHARED_DIRECTORY}/${storedName}`));
  }
  listeners.forEach((listener) => listener());
}

export async function sendSampleShare(photoCount) {
  const samples = await createSamplePhotos(photoCount, "Shared");
  await sendShare(samples.map((sample) => sample.file));
}

export const shareIntent = {
  async listSharedFiles() {
    const entries = await listLocalDirectory(getLocalUri(SHARED_DIRECTORY));
    return entries
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ uri, name }) => ({ uri, name: name.replace(/^\d+-/, ""), isTemporary: true }));
  },

  releaseSharedFile: (file) => deleteLocalEntry(file.uri),

  subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
