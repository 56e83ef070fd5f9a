import { createTimeSlicer } from "../async/createTimeSlicer";
import { withFileHandle } from "../files/withFileHandle";
import { createCubeParser } from "./createCubeParser";
import { CubeError } from "./CubeError";
import { MAX_CUBE_BYTE_COUNT, MAX_CUBE_MEGABYTES } from "./lutLimits";

const CHUNK_LENGTH = 64 * 1024;
const MAX_ASCII_BYTE = 0x7f;

export function assertCubeByteCount(byteCount) {
  if (byteCount > MAX_CUBE_BYTE_COUNT) {
    throw new CubeError(`the file is larger than the ${MAX_CUBE_MEGABYTES} MB limit`);
  }
}

/** Like decodeCube for the file at `uri`, without blocking the interface or holding the whole text. */
export function readCubeFile(fileSystem, uri) {
  return withFileHandle(fileSystem.openReader(uri), async (reader) => {
    assertCubeByteCount(reader.size);
    const parser = createCubeParser();
    const decoder = new TextDecoder();
    const yieldWhenDue = createTimeSlicer();
    for (let offset = 0; offset < reader.size; offset += CHUNK_LENGTH) {
      const bytes = await reader.read(offset, CHUNK_LENGTH);
      // Expo's decoder is much slower in stream mode, which only a split character needs.
      parser.push(decoder.decode(bytes, { stream: bytes[bytes.length - 1] > MAX_ASCII_BYTE }));
      await yieldWhenDue();
    }
    return parser.finish();
  });
}
