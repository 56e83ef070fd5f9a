import { CodedError } from "../../app/utils/CodedError";

function getDirectoryPrefix(uri) {
  return uri.endsWith("/") ? uri : `${uri}/`;
}

/** The `fileSystem` service in memory. `files` maps each URI to its bytes, for tests to inspect. */
export function createMemoryFileSystem(files = new Map()) {
  function getBytes(uri) {
    if (!files.has(uri)) throw new CodedError("ERR_FILE_MISSING", `No file at uri ${uri}`);
    return files.get(uri);
  }

  function listDescendantUris(uri) {
    const prefix = getDirectoryPrefix(uri);
    return [...files.keys()].filter((fileUri) => fileUri.startsWith(prefix));
  }

  return {
    files,
    getDocumentUri: (relativePath) => `file:///documents/${relativePath}`,
    getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
    getAvailableBytes: async () => 64e9,

    async getSize(uri) {
      const uris = files.has(uri) ? [uri] : listDescendantUris(uri);
      if (uris.length === 0) return null;
      return uris.reduce((total, fileUri) => total + files.get(fileUri).length, 0);
    },

    async readBytes(uri) {
      return new Uint8Array(getBytes(uri));
    },

    async writeBytes(uri, bytes) {
      files.set(uri, new Uint8Array(bytes));
    },

    async openReader(uri) {
      const bytes = getBytes(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: async () => {},
      };
    },

    async openWriter(uri) {
      const chunks = [];
      files.set(uri, new Uint8Array());
      return {
        async write(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        async close() {
          files.set(uri, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },

    async copyFile(sourceUri, destinationUri) {
      files.set(destinationUri, getBytes(sourceUri));
    },

    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, getBytes(sourceUri));
      files.delete(sourceUri);
    },

    async deleteEntry(uri) {
      if (files.delete(uri)) return;
      listDescendantUris(uri).forEach((fileUri) => files.delete(fileUri));
    },

    async listDirectory(uri) {
      const prefix = getDirectoryPrefix(uri);
      const names = listDescendantUris(uri).map(
        (fileUri) => fileUri.slice(prefix.length).split("/")[0],
      );
      return [...new Set(names)].map((name) => ({
        uri: prefix + name,
        name,
        isDirectory: !files.has(prefix + name),
      }));
    },
  };
}
