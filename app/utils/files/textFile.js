export async function readTextFile(fileSystem, uri) {
  return new TextDecoder().decode(await fileSystem.readBytes(uri));
}

export function writeTextFile(fileSystem, uri, text) {
  return fileSystem.writeBytes(uri, new TextEncoder().encode(text));
}
