import { createId } from "../../app/utils/createId";
import { assertWritable } from "../device/diskSpace";
import { getLocalUri, writeLocalFile } from "./localFiles";

/** The directory of generated files, which have no path on the computer. */
const SAMPLE_DIRECTORY_NAME = "Sample Looks";

// Entries outside the app's sandbox. As on a phone, they can only be listed, measured and copied,
// and access to them ends with the process.
export const externalFiles = new Map();
export const externalDirectories = new Map();

function createExternalUri() {
  return `content://documents/${createId()}`;
}

/** Returns a PickedFile that refers to `file` without copying it. */
export function registerExternalFile(file) {
  const uri = createExternalUri();
  externalFiles.set(uri, file);
  return { uri, name: file.name, isTemporary: false };
}

function findOrAddDirectory(entries, name) {
  let directory = entries.find((entry) => entry.isDirectory && entry.name === name);
  if (!directory) {
    directory = { uri: createExternalUri(), name, isDirectory: true };
    entries.push(directory);
    externalDirectories.set(directory.uri, []);
  }
  return externalDirectories.get(directory.uri);
}

/** Rebuilds the tree of a directory input's `files`, and returns its root as { uri, name }. */
export function registerExternalDirectory(files) {
  const rootEntries = [];
  for (const file of files) {
    const relativePath = file.webkitRelativePath || `${SAMPLE_DIRECTORY_NAME}/${file.name}`;
    const directoryNames = relativePath.split("/").slice(0, -1);
    const entries = directoryNames.reduce(findOrAddDirectory, rootEntries);
    entries.push({ uri: registerExternalFile(file).uri, name: file.name, isDirectory: false });
  }
  const [{ uri, name }] = rootEntries;
  return { uri, name };
}

/** Returns a PickedFile for a copy of `file` in the cache directory, as system pickers make. */
export async function copyPickedFile(file) {
  const uri = getLocalUri(`cache/picker/${createId()}`);
  assertWritable(uri, file.size);
  await writeLocalFile(uri, file);
  return { uri, name: file.name, isTemporary: true };
}
