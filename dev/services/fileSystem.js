import { callCodecWorker } from "../codec/codecClient";
import { assertWritable, getAvailableBytes } from "../device/diskSpace";
import {
  deleteLocalEntry,
  findLocalFile,
  getLocalFile,
  getLocalUri,
  listLocalDirectory,
  moveLocalFile,
  writeLocalFile,
} from "../files/localFiles";
import { externalDirectories, externalFiles } from "../files/pickedFiles";

async function getSize(uri) {
  if (externalDirectories.has(uri)) return null;
  const file = externalFiles.get(uri) ?? (await findLocalFile(uri));
  if (file) return file.size;

  const entries = await listLocalDirectory(uri);
  if (entries.length === 0) return null;
  const sizes = await Promise.all(entries.map((entry) => getSize(entry.uri)));
  return sizes.reduce((total, size) => total + (size ?? 0), 0);
}

export const fileSystem = {
  getDocumentUri: (relativePath) => getLocalUri(`documents/${relativePath}`),
  getCacheUri: (relativePath) => getLocalUri(`cache/${relativePath}`),
  getAvailableBytes: async () => getAvailableBytes(),
  getSize,
  moveFile: moveLocalFile,
  deleteEntry: deleteLocalEntry,
  listDirectory: async (uri) => externalDirectories.get(uri)?.slice() ?? listLocalDirectory(uri),

  async readBytes(uri) {
    const file = await getLocalFile(uri);
    return file.bytes();
  },

  async writeBytes(uri, bytes) {
    assertWritable(uri, bytes.length);
    await writeLocalFile(uri, bytes);
  },

  async copyFile(sourceUri, destinationUri) {
    const file = externalFiles.get(sourceUri) ?? (await getLocalFile(sourceUri));
    assertWritable(destinationUri, file.size);
    await writeLocalFile(destinationUri, file);
  },

  async openReader(uri) {
    const file = await getLocalFile(uri);
    return {
      size: file.size,
      read: (offset, length) => file.slice(offset, offset + length).bytes(),
      close: async () => {},
    };
  },

  async openWriter(uri) {
    assertWritable(uri);
    await callCodecWorker("openOutputFile", { uri });
    let byteCount = 0;
    return {
      async write(bytes) {
        byteCount += bytes.length;
        assertWritable(uri, byteCount);
        await callCodecWorker("writeOutputFile", { uri, bytes });
      },
      close: () => callCodecWorker("closeOutputFile", { uri }),
    };
  },
};
