import { createId } from "../createId";

/** In the cache directory. Emptied at launch, which removes what a killed process left. */
export const TEMPORARY_DIRECTORY = "temporary";

/** Calls `callback` with the URI of a file that does not exist yet, and deletes it afterwards. */
export async function withTemporaryFile(fileSystem, extension, callback) {
  const uri = fileSystem.getCacheUri(`${TEMPORARY_DIRECTORY}/${createId()}.${extension}`);
  try {
    return await callback(uri);
  } finally {
    await fileSystem.deleteEntry(uri);
  }
}
