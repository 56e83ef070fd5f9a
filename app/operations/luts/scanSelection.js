import { withLocalFile } from "../../utils/files/withLocalFile";
import {
  isArchiveName,
  isCubeName,
  isSystemName,
  removeExtension,
} from "../../utils/lut/fileNames";
import { assertCubeByteCount } from "../../utils/lut/readCubeFile";
import { assertDirectoryDepth } from "./createScan";
import { scanArchive } from "./scanArchive";

function addFileSource(scan, file, location) {
  async function withFile(callback) {
    assertCubeByteCount((await scan.fileSystem.getSize(file.uri)) ?? 0);
    return withLocalFile(scan.fileSystem, file, callback);
  }
  scan.addSource({ ...location, withFile });
}

async function scanPickedArchive(scan, file) {
  const uri = file.isTemporary ? file.uri : scan.createArchiveUri();
  if (!file.isTemporary) await scan.fileSystem.copyFile(file.uri, uri);
  await scanArchive(scan, { uri, directoryNames: [removeExtension(file.name)], depth: 1 });
}

async function scanDirectory(scan, directory, parentNames) {
  const directoryNames = [...parentNames, directory.name ?? ""];
  assertDirectoryDepth(directoryNames);
  const entries = await scan.fileSystem.listDirectory(directory.uri);

  for (const entry of entries.filter(({ name }) => !isSystemName(name))) {
    const location = { directoryNames, fileName: entry.name };
    await scan.visitEntry(location, () => {
      if (entry.isDirectory) return scanDirectory(scan, entry, directoryNames);
      // Only its content can tell whether a file without a name is a LUT.
      if (entry.name !== null && !isCubeName(entry.name)) return scan.skipFile();
      return addFileSource(scan, { uri: entry.uri, isTemporary: false }, location);
    });
  }
}

/** Adds picked `files` and a picked `directory` to `scan`. A picked file is never skipped. */
export async function scanSelection(scan, { files, directory }) {
  for (const file of files) {
    const location = { directoryNames: [], fileName: file.name };
    await scan.visitEntry(location, () =>
      isArchiveName(file.name)
        ? scanPickedArchive(scan, file)
        : addFileSource(scan, file, location),
    );
  }
  if (directory) {
    const location = { directoryNames: [], fileName: directory.name };
    await scan.visitEntry(location, () => scanDirectory(scan, directory, []));
  }
}
