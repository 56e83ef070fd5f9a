// Every function that writes creates the parent directories and replaces an existing file.
// Every function that needs an existing file rejects with code ERR_FILE_MISSING without one.

import { Directory, File, FileMode, Paths } from "expo-file-system";
import { CodedError } from "../utils/CodedError";
import { withFileHandle } from "../utils/files/withFileHandle";
import { getEntryName, isContentUri, joinUri } from "./fileUris";

/** `bytes()` holds a file twice in Android's Java heap, whose limit can be under 256 MB. */
const MAX_SINGLE_READ_LENGTH = 32 * 1024 * 1024;

function findEntry(uri) {
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
}

function getExistingFile(uri) {
  const file = new File(uri);
  if (!file.exists) throw new CodedError("ERR_FILE_MISSING", `No file at uri ${uri}`);
  return file;
}

function prepareDestination(uri) {
  new Directory(uri, "..").create({ intermediates: true, idempotent: true });
  return new File(uri);
}

/** Returns the URI of `relativePath` in permanent storage; "" gives the directory itself. */
export function getDocumentUri(relativePath) {
  return joinUri(Paths.document.uri, relativePath);
}

/** Returns the URI of `relativePath` in storage that the system may purge. */
export function getCacheUri(relativePath) {
  return joinUri(Paths.cache.uri, relativePath);
}

/** Resolves to the free disk space. On Android it includes space that the system reserves. */
export async function getAvailableBytes() {
  return Paths.availableDiskSpace;
}

/** Resolves to the byte count of a file or a directory tree, or null if missing or unknown. */
export async function getSize(uri) {
  // A content provider reports an unknown size as 0.
  if (isContentUri(uri)) return new File(uri).size || null;
  return findEntry(uri)?.size ?? null;
}

/** @returns {Promise<Uint8Array>} */
export async function readBytes(uri) {
  const file = getExistingFile(uri);
  return file.size > MAX_SINGLE_READ_LENGTH ? readInChunks(uri) : file.bytes();
}

function readInChunks(uri) {
  return withFileHandle(openReader(uri), async (reader) => {
    const bytes = new Uint8Array(reader.size);
    for (let offset = 0; offset < bytes.length; offset += MAX_SINGLE_READ_LENGTH) {
      bytes.set(await reader.read(offset, MAX_SINGLE_READ_LENGTH), offset);
    }
    return bytes;
  });
}

/** Writes a Uint8Array. The write is not atomic. */
export async function writeBytes(uri, bytes) {
  const file = prepareDestination(uri);
  await file.write(bytes);
  // Android does not report a write that stops early, as it does on a full disk.
  if (file.size !== bytes.length) {
    throw new CodedError(
      "ERR_FILE_WRITE",
      `Wrote ${file.size} of ${bytes.length} bytes to uri ${uri}`,
    );
  }
}

/**
 * Opens a local file for random access. `read` resolves to a Uint8Array that owns its buffer, and
 * is shorter than `length` at the end of the file.
 */
export async function openReader(uri) {
  const handle = getExistingFile(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

/** Creates an empty file, to which `write` appends. */
export async function openWriter(uri) {
  const file = prepareDestination(uri);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/** Copies a local file, a picked file or a content:// URI. */
export async function copyFile(sourceUri, destinationUri) {
  const source = getExistingFile(sourceUri);
  const destination = prepareDestination(destinationUri);
  await source.copy(destination, { overwrite: true });
  // `copy` writes nothing, and reports no error, when an Android provider serves a pipe.
  if (isContentUri(sourceUri) && destination.size === 0) {
    await writeBytes(destinationUri, await source.bytes());
  }
}

export async function moveFile(sourceUri, destinationUri) {
  await getExistingFile(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
}

/** Deletes a file or a directory tree. A missing entry is not an error. */
export async function deleteEntry(uri) {
  findEntry(uri)?.delete();
}

/**
 * Lists one level of a local or picked directory. A missing directory is empty.
 *
 * @returns {Promise<{ uri: string, name: string | null, isDirectory: boolean }[]>}
 */
export async function listDirectory(uri) {
  const directory = new Directory(uri);
  if (!directory.exists) return [];
  return Promise.all(
    directory.list().map(async (entry) => ({
      uri: entry.uri,
      name: await getEntryName(entry),
      isDirectory: entry instanceof Directory,
    })),
  );
}
