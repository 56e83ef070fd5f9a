// Only workers have synchronous file handles, which are several times faster than streams.
import { getFileHandle } from "./localFiles";

/** Opens or creates the file at `uri` and resolves to the result of `callback(accessHandle)`. */
export async function withSyncFile(uri, callback) {
  const fileHandle = await getFileHandle(uri, { create: true });
  const accessHandle = await fileHandle.createSyncAccessHandle();
  try {
    return await callback(accessHandle);
  } finally {
    accessHandle.close();
  }
}

export function appendBytes({ uri, bytes }) {
  return withSyncFile(uri, (file) => file.write(bytes, { at: file.getSize() }));
}
