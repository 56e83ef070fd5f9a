import { assertNotAborted } from "../../utils/async/assertNotAborted";
import { withFileHandle } from "../../utils/files/withFileHandle";
import { readZipEntry } from "../../utils/zip/readZipEntry";

/**
 * A zip archive in the local file `uri`: the whole file, or `size` bytes from `offset`.
 * @typedef {{ uri: string, offset?: number, size?: number }} ArchiveFile
 */

/** Calls `callback` with a reader of the archive's own bytes. */
export function withArchiveReader(fileSystem, { uri, offset = 0, size }, callback) {
  return withFileHandle(fileSystem.openReader(uri), (reader) => {
    const archiveSize = size ?? reader.size;
    return callback({
      size: archiveSize,
      read: (start, length) => reader.read(offset + start, Math.min(length, archiveSize - start)),
    });
  });
}

export function extractEntry({ fileSystem, signal }, { archive, entry, outputUri }) {
  return withFileHandle(fileSystem.openWriter(outputUri), (writer) => {
    function writeChunk(bytes) {
      assertNotAborted(signal);
      return writer.write(bytes);
    }
    return withArchiveReader(fileSystem, archive, (reader) =>
      readZipEntry(reader, entry, writeChunk),
    );
  });
}
