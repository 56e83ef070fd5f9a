import { getDisplayName } from "../../modules/platform-files";

/**
 * Stricter than `Paths.join`, which leaves characters that break on Android: java.net.URI throws
 * on a bracket, and MimeTypeMap finds no extension in a name with an apostrophe.
 */
function encodePathSegment(segment) {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function joinUri(directoryUri, relativePath) {
  const encodedPath = relativePath.split("/").map(encodePathSegment).join("/");
  return `${directoryUri.replace(/\/$/, "")}/${encodedPath}`;
}

export function isContentUri(uri) {
  return uri.startsWith("content://");
}

/** Resolves to the name of a File or Directory. A content URI may end in an opaque identifier. */
export async function getEntryName(entry) {
  return isContentUri(entry.uri) ? getDisplayName(entry.uri) : entry.name;
}
