// Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3. fflate's own readers are not used:
// one needs the whole archive in memory, and the other reads every byte and guesses where an entry
// with a data descriptor ends.

import { createTimeSlicer } from "../async/createTimeSlicer";
import { CodedError } from "../CodedError";
import { decodeEntryPath } from "./decodeEntryPath";
import {
  assertRange,
  assertSignature,
  createDamageError,
  readRecord,
  readUint,
} from "./zipRecords";

/**
 * @typedef {object} ZipEntry
 * @property {string[]} directoryNames For display only, like `fileName`.
 * @property {string} fileName
 * @property {boolean} isEncrypted
 * @property {number} method The compression method's number.
 * @property {number} crc
 * @property {number} size
 * @property {number} compressedSize
 * @property {number} headerOffset
 */

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_FIELD_ID = 0x0001;
const ZIP64_PLACEHOLDER = 0xffffffff;
const UNICODE_PATH_FIELD_ID = 0x7075;
const UNICODE_PATH_OFFSET = 5;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_LENGTH = 16 * 1024 * 1024;

function hasSignature(bytes, offset, { signature }) {
  return offset >= 0 && readUint(bytes, offset, 4) === signature;
}

async function locateDirectory(reader) {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tail = await reader.read(Math.max(0, reader.size - maxTailLength), maxTailLength);
  let endOffset = tail.length - END_RECORD.length;
  while (endOffset >= 0 && !hasSignature(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) throw createDamageError("No end of central directory record");

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (!hasSignature(tail, locatorOffset, ZIP64_LOCATOR)) {
    return { length: readUint(tail, endOffset + 12, 4), offset: readUint(tail, endOffset + 16, 4) };
  }
  const offset = readUint(tail, locatorOffset + 8, 8);
  const record = await readRecord(reader, { ...ZIP64_END_RECORD, offset });
  return { length: readUint(record, 40, 8), offset: readUint(record, 48, 8) };
}

function readExtraFields(bytes) {
  const fieldsById = new Map();
  let offset = 0;
  while (offset + 4 <= bytes.length) {
    const endOffset = offset + 4 + readUint(bytes, offset + 2, 2);
    fieldsById.set(readUint(bytes, offset, 2), bytes.subarray(offset + 4, endOffset));
    offset = endOffset;
  }
  return fieldsById;
}

/** The Zip64 field holds, in this order, only the values that the header has no room for. */
function readExtent(header, zip64Field = new Uint8Array()) {
  const extent = {
    size: readUint(header, 24, 4),
    compressedSize: readUint(header, 20, 4),
    headerOffset: readUint(header, 42, 4),
  };
  const largeKeys = Object.keys(extent).filter((key) => extent[key] === ZIP64_PLACEHOLDER);
  largeKeys.forEach((key, index) => {
    extent[key] = readUint(zip64Field, index * 8, 8);
  });
  return extent;
}

function readDirectoryHeader(header) {
  assertSignature(header, DIRECTORY_HEADER.signature);
  const extraOffset = DIRECTORY_HEADER.length + readUint(header, 28, 2);
  const commentOffset = extraOffset + readUint(header, 30, 2);
  const length = commentOffset + readUint(header, 32, 2);
  if (length > header.length) throw createDamageError(`Header of length ${length} is truncated`);

  const fieldsById = readExtraFields(header.subarray(extraOffset, commentOffset));
  const pathBytes =
    fieldsById.get(UNICODE_PATH_FIELD_ID)?.subarray(UNICODE_PATH_OFFSET) ??
    header.subarray(DIRECTORY_HEADER.length, extraOffset);
  const names = decodeEntryPath(pathBytes).split(/[/\\]/);
  const entry = {
    directoryNames: names.slice(0, -1).filter((name) => !["", ".", ".."].includes(name)),
    fileName: names.at(-1),
    isEncrypted: (readUint(header, 8, 2) & ENCRYPTED_FLAG) !== 0,
    method: readUint(header, 10, 2),
    crc: readUint(header, 16, 4),
    ...readExtent(header, fieldsById.get(ZIP64_FIELD_ID)),
  };
  return { entry, length };
}

/**
 * Lists an archive's files from its central directory, without reading their content.
 * @param {{ size: number, read: Function }} reader
 * @returns {Promise<ZipEntry[]>}
 */
export async function listZipEntries(reader) {
  const { offset, length } = await locateDirectory(reader);
  assertRange(reader, offset, length);
  if (length > MAX_DIRECTORY_LENGTH) {
    throw new CodedError("ERR_TOO_MANY_ENTRIES", `Central directory has ${length} bytes`);
  }

  const entries = [];
  const yieldWhenDue = createTimeSlicer();
  let remainingBytes = await reader.read(offset, length);
  while (remainingBytes.length > 0) {
    const header = readDirectoryHeader(remainingBytes);
    if (header.entry.fileName !== "") entries.push(header.entry);
    remainingBytes = remainingBytes.subarray(header.length);
    await yieldWhenDue();
  }
  return entries;
}
