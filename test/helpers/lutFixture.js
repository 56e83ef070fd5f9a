import { importLuts } from "../../app/operations/luts/importLuts";
import { createPickedFile } from "./runtimeFixture";

export const CUBE_TEXT = "LUT_1D_SIZE 2\n0 0 0\n1 0.5 1\n";

export function encodeContent(content) {
  return typeof content === "string" ? new Uint8Array(Buffer.from(content)) : content;
}

/** Returns `{ [name]: CUBE_TEXT }` for each of `names`. */
export function createCubeContents(names) {
  return Object.fromEntries(names.map((name) => [name, CUBE_TEXT]));
}

/** Picks one file for each entry of `contentsByName`, whose values are text or bytes. */
export function importFiles(runtime, contentsByName) {
  const files = Object.entries(contentsByName).map(([name, content]) =>
    createPickedFile(runtime, name, encodeContent(content)),
  );
  return importLuts(runtime, { files });
}

export function importDirectory(runtime, name, contentsByPath) {
  const uri = `content://drive/${name}`;
  for (const [path, content] of Object.entries(contentsByPath)) {
    runtime.device.files.set(`${uri}/${path}`, encodeContent(content));
  }
  return importLuts(runtime, { directory: { uri, name } });
}

export function getImportedLuts({ database }) {
  return database.luts.getAll().filter((lut) => !lut.isBuiltIn);
}

export function getLutNames(runtime) {
  return getImportedLuts(runtime).map((lut) => lut.name);
}

export function getImportResult({ library }) {
  return library.store.getState().importResult;
}
