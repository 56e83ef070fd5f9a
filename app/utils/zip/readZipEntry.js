import { buf as updateCrc } from "crc-32";
import { Inflate } from "fflate";
import { createTimeSlicer } from "../async/createTimeSlicer";
import { CodedError } from "../CodedError";
import { assertRange, createDamageError, readRecord, readUint } from "./zipRecords";

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands by at most 1,032 times, so this also bounds the memory of one step.
const CHUNK_LENGTH = 16 * 1024;

export function isCompressed(entry) {
  return entry.method !== STORE_METHOD;
}

/** Resolves to the offset of the data of `entry`, or rejects when that data cannot be read. */
export async function locateEntryData(reader, entry) {
  if (entry.isEncrypted) {
    throw new CodedError("ERR_ZIP_ENCRYPTED", `Entry ${entry.fileName} is encrypted`);
  }
  if (isCompressed(entry) && entry.method !== DEFLATE_METHOD) {
    throw new CodedError("ERR_ZIP_METHOD", `Unsupported compression method ${entry.method}`);
  }
  // The local header's sizes and CRC are not used: a streamed entry leaves them at zero.
  const header = await readRecord(reader, { ...LOCAL_HEADER, offset: entry.headerOffset });
  const headerLength = LOCAL_HEADER.length + readUint(header, 26, 2) + readUint(header, 28, 2);
  const dataOffset = entry.headerOffset + headerLength;
  assertRange(reader, dataOffset, entry.compressedSize);
  return dataOffset;
}

function createInflater() {
  let output;
  const stream = new Inflate((bytes) => {
    output = bytes;
  });
  return function inflateChunk(input, isFinal) {
    output = new Uint8Array();
    try {
      stream.push(input, isFinal);
    } catch (cause) {
      throw createDamageError("Invalid deflate stream", { cause });
    }
    return output;
  };
}

/** Passes the content of `entry` to `writeChunk` piece by piece, and verifies its size and CRC. */
export async function readZipEntry(reader, entry, writeChunk) {
  const dataOffset = await locateEntryData(reader, entry);
  const decodeChunk = isCompressed(entry) ? createInflater() : (input) => input;
  const yieldWhenDue = createTimeSlicer();
  let byteCount = 0;
  let crc = 0;

  for (let offset = 0; offset < entry.compressedSize; offset += CHUNK_LENGTH) {
    const length = Math.min(CHUNK_LENGTH, entry.compressedSize - offset);
    const input = await reader.read(dataOffset + offset, length);
    const output = decodeChunk(input, offset + length === entry.compressedSize);
    byteCount += output.length;
    // Callers check their limits against the declared size, so nothing beyond it is written.
    if (byteCount > entry.size) break;
    crc = updateCrc(output, crc);
    await writeChunk(output);
    await yieldWhenDue();
  }
  if (byteCount !== entry.size || crc >>> 0 !== entry.crc) {
    throw createDamageError(`Entry ${entry.fileName} does not match its size or CRC`);
  }
}
