import { withTemporaryFile } from "./withTemporaryFile";

/** Deletes the picker's copy of a PickedFile. A file that the app does not own is left alone. */
export async function discardPickedFile(fileSystem, file) {
  if (file.isTemporary) await fileSystem.deleteEntry(file.uri);
}

/**
 * Calls `callback` with the URI of a local copy of the PickedFile `file`, which it may open and
 * move. A copy that it has not moved is deleted afterwards.
 */
export function withLocalFile(fileSystem, file, callback) {
  if (file.isTemporary)
    return callback(file.uri).finally(() => discardPickedFile(fileSystem, file));

  return withTemporaryFile(fileSystem, "tmp", async (uri) => {
    await fileSystem.copyFile(file.uri, uri);
    return callback(uri);
  });
}
