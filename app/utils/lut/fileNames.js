// Browsers append ".txt" to a download that the server declares as plain text.
const KNOWN_EXTENSION = /\.(cube(\.txt)?|zip)$/i;

export function isCubeName(fileName) {
  return /\.cube$/i.test(fileName);
}

export function isArchiveName(fileName) {
  return /\.zip$/i.test(fileName);
}

/** Whether a file or directory is one that macOS adds and hides. */
export function isSystemName(name) {
  return /^(\.DS_Store$|__MACOSX$|\._)/.test(name);
}

export function removeExtension(fileName) {
  return fileName.replace(KNOWN_EXTENSION, "");
}
