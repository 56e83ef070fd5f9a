import { CodedError } from "../../app/utils/CodedError";

// The phone's disk is the origin private file system. public/fileServiceWorker.js serves its URIs.
const ROOT_URI = `${self.origin}/files/`;

export function getLocalUri(path) {
  return ROOT_URI + path.split("/").map(encodeURIComponent).join("/");
}

function getPathSegments(uri) {
  if (!uri.startsWith(ROOT_URI)) throw new Error(`uri ${uri} is not a local file`);
  return uri.slice(ROOT_URI.length).split("/").filter(Boolean).map(decodeURIComponent);
}

async function getDirectoryHandle(segments, options) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment, options);
  return directory;
}

async function resolveParent(uri, options) {
  const segments = getPathSegments(uri);
  const name = segments.pop();
  return { directory: await getDirectoryHandle(segments, options), name };
}

export async function getFileHandle(uri, options) {
  const { directory, name } = await resolveParent(uri, options);
  return directory.getFileHandle(name, options);
}

/** Maps the errors for an absent entry, or an entry of the other kind, to null. */
function ignoreMissingEntry(error) {
  if (error.name === "NotFoundError" || error.name === "TypeMismatchError") return null;
  throw error;
}

/** Resolves to the File at `uri`, or to null. */
export function findLocalFile(uri) {
  return getFileHandle(uri)
    .then((handle) => handle.getFile())
    .catch(ignoreMissingEntry);
}

export async function getLocalFile(uri) {
  const file = await findLocalFile(uri);
  if (!file) throw new CodedError("ERR_FILE_MISSING", `No file at uri ${uri}`);
  return file;
}

/** `content` is a Blob, a typed array or a string. */
export async function writeLocalFile(uri, content) {
  const handle = await getFileHandle(uri, { create: true });
  const writable = await handle.createWritable();
  await writable.write(content);
  await writable.close();
}

export async function moveLocalFile(sourceUri, destinationUri) {
  const handle = await getFileHandle(sourceUri).catch(ignoreMissingEntry);
  if (!handle) throw new CodedError("ERR_FILE_MISSING", `No file at sourceUri ${sourceUri}`);
  const { directory, name } = await resolveParent(destinationUri, { create: true });
  await handle.move(directory, name);
}

export async function deleteLocalEntry(uri) {
  await resolveParent(uri)
    .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
    .catch(ignoreMissingEntry);
}

export async function listLocalDirectory(uri) {
  const segments = getPathSegments(uri);
  const directory = await getDirectoryHandle(segments).catch(ignoreMissingEntry);
  const handles = directory ? await Array.fromAsync(directory.values()) : [];
  return handles.map(({ name, kind }) => ({
    uri: getLocalUri([...segments, name].join("/")),
    name,
    isDirectory: kind === "directory",
  }));
}
