import { createCubeParser } from "./createCubeParser";

/**
 * Parses the whole text of a .cube file.
 * @returns {import("./createCubeParser").Cube}
 * @throws {import("./CubeError").CubeError} When `text` is not a valid LUT.
 */
export function decodeCube(text) {
  const parser = createCubeParser();
  parser.push(text);
  return parser.finish();
}
