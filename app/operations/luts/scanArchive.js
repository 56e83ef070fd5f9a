import { CodedError } from "../../utils/CodedError";
import { withTemporaryFile } from "../../utils/files/withTemporaryFile";
import {
  isArchiveName,
  isCubeName,
  isSystemName,
  removeExtension,
} from "../../utils/lut/fileNames";
import { MAX_ARCHIVE_DEPTH } from "../../utils/lut/lutLimits";
import { assertCubeByteCount } from "../../utils/lut/readCubeFile";
import { listZipEntries } from "../../utils/zip/listZipEntries";
import { isCompressed, locateEntryData } from "../../utils/zip/readZipEntry";
import { extractEntry, withArchiveReader } from "./archiveFile";
import { assertDirectoryDepth, assertWithinLimit } from "./createScan";

function addEntrySource(scan, { archive, entry, location }) {
  assertCubeByteCount(entry.size);
  function withFile(callback) {
    return withTemporaryFile(scan.fileSystem, "cube", async (outputUri) => {
      await extractEntry(scan, { archive, entry, outputUri });
      return callback(outputUri);
    });
  }
  scan.addSource({ ...location, withFile });
}

/** Resolves to the ArchiveFile of an inner archive. One that is not compressed is read in place. */
async function openInnerArchive(scan, archive, entry) {
  if (isCompressed(entry)) {
    scan.reserveUnpackedBytes(entry.size);
    const outputUri = scan.createArchiveUri();
    await extractEntry(scan, { archive, entry, outputUri });
    return { uri: outputUri };
  }
  const dataOffset = await withArchiveReader(scan.fileSystem, archive, (reader) =>
    locateEntryData(reader, entry),
  );
  return {
    uri: archive.uri,
    offset: (archive.offset ?? 0) + dataOffset,
    size: entry.compressedSize,
  };
}

async function scanInnerArchive(scan, { archive, entry, location }) {
  const depth = archive.depth + 1;
  assertWithinLimit("ERR_ZIP_DEPTH", depth, MAX_ARCHIVE_DEPTH);
  const directoryNames = [...location.directoryNames, removeExtension(entry.fileName)];
  const archiveFile = await openInnerArchive(scan, archive, entry);
  await scanArchive(scan, { ...archiveFile, directoryNames, depth });
}

/** Adds the LUTs of `archive`, an ArchiveFile with its `directoryNames` and `depth`, to `scan`. */
export async function scanArchive(scan, archive) {
  const entries = await withArchiveReader(scan.fileSystem, archive, listZipEntries);
  // One failure for the archive says more than the same failure for each of its files.
  if (entries.length > 0 && entries.every((entry) => entry.isEncrypted)) {
    throw new CodedError("ERR_ZIP_ENCRYPTED", `All ${entries.length} entries are encrypted`);
  }

  for (const entry of entries) {
    const { fileName } = entry;
    if ([...entry.directoryNames, fileName].some(isSystemName)) continue;
    const directoryNames = [...archive.directoryNames, ...entry.directoryNames];
    const location = { directoryNames, fileName };
    await scan.visitEntry(location, () => {
      if (!isCubeName(fileName) && !isArchiveName(fileName)) return scan.skipFile();
      assertDirectoryDepth(directoryNames);
      if (isCubeName(fileName)) return addEntrySource(scan, { archive, entry, location });
      return scanInnerArchive(scan, { archive, entry, location });
    });
  }
}
