// Only workers have synchronous file handles, which are several times faster than streams.
import { getFileHandle } from "./localFiles";

const outputFilesByUri = new Map();

async function openSyncFile(uri) {
  const fileHandle = await getFileHandle(uri, { create: true });
  return fileHandle.createSyncAccessHandle();
}

/** Opens or creates the file at `uri` and resolves to the result of `callback(file)`. */
export async function withSyncFile(uri, callback) {
  const file = await openSyncFile(uri);
  try {
    return await callback(file);
  } finally {
    file.close();
  }
}

export async function openOutputFile({ uri }) {
  const file = await openSyncFile(uri);
  file.truncate(0);
  outputFilesByUri.set(uri, file);
}

export function writeOutputFile({ uri, bytes }) {
  outputFilesByUri.get(uri).write(bytes);
}

export function closeOutputFile({ uri }) {
  outputFilesByUri.get(uri).close();
  outputFilesByUri.delete(uri);
}
