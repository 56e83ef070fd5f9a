import { assertNotAborted } from "../../utils/async/assertNotAborted";
import { readZipEntry } from "../../utils/zip/readZipEntry";

/**
 * A zip archive in the local file `uri`: the whole file, or `size` bytes from `offset`.
 * @typedef {{ uri: string, offset?: number, size?: number }} ArchiveFile
 */

/** Calls `callback` with a reader of the archive's own bytes. */
export async function withArchiveReader(fileSystem, { uri, offset = 0, size }, callback) {
  const reader = await fileSystem.openReader(uri);
  const archiveSize = size ?? reader.size;
  try {
    return await callback({
      size: archiveSize,
      read: (start, length) => reader.read(offset + start, Math.min(length, archiveSize - start)),
    });
  } finally {
    await reader.close();
  }
}

export async function extractEntry({ fileSystem, signal }, { archive, entry, outputUri }) {
  const writer = await fileSystem.openWriter(outputUri);
  function writeChunk(bytes) {
    assertNotAborted(signal);
    return writer.write(bytes);
  }
  try {
    await withArchiveReader(fileSystem, archive, (reader) =>
      readZipEntry(reader, entry, writeChunk),
    );
  } finally {
    await writer.close();
  }
}
