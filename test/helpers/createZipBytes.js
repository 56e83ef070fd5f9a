import { crc32, deflateRawSync } from "node:zlib";

const ZIP64_PLACEHOLDER = 0xffffffff;
const DATA_DESCRIPTOR_FLAG = 8;

/** Encodes `values` as little-endian integers, whose byte counts are the digits of `layout`. */
function packFields(layout, values) {
  return Buffer.concat(
    values.map((value, index) => {
      const field = Buffer.alloc(8);
      field.writeBigUInt64LE(BigInt(value));
      return field.subarray(0, Number(layout[index]));
    }),
  );
}

export function createExtraField(id, data) {
  return Buffer.concat([packFields("22", [id, data.length]), data]);
}

function encodeEntry(entry, { offset, isZip64 }) {
  const path = Buffer.from(entry.path);
  const content = Buffer.from(entry.content);
  const { method = 8, crc = crc32(content), size = content.length, isStreamed } = entry;
  const data = method === 8 ? deflateRawSync(content) : content;
  const flags = (entry.flags ?? 0) | (isStreamed ? DATA_DESCRIPTOR_FLAG : 0);
  const checkFields = [crc, data.length, size];

  const localPart = Buffer.concat([
    packFields("42224", [0x04034b50, 20, flags, method, 0]),
    packFields("44422", [...(isStreamed ? [0, 0, 0] : checkFields), path.length, 0]),
    path,
    data,
    packFields("4444", isStreamed ? [0x08074b50, ...checkFields] : []),
  ]);
  const extra = isZip64
    ? createExtraField(1, packFields("888", [size, data.length, offset]))
    : (entry.extra ?? Buffer.alloc(0));
  const mask = (value) => (isZip64 ? ZIP64_PLACEHOLDER : value);
  const directoryPart = Buffer.concat([
    packFields("422224", [0x02014b50, 20, 20, flags, method, 0]),
    packFields("444222", [crc, mask(data.length), mask(size), path.length, extra.length, 0]),
    packFields("2244", [0, 0, 0, mask(offset)]),
    path,
    extra,
  ]);
  return { localPart, directoryPart };
}

function encodeEndRecords({ count, length, offset, isZip64, comment }) {
  const location = isZip64 ? [ZIP64_PLACEHOLDER, ZIP64_PLACEHOLDER] : [length, offset];
  const zip64Records = [
    packFields("4822448888", [0x06064b50, 44, 45, 45, 0, 0, count, count, length, offset]),
    packFields("4484", [0x07064b50, 0, offset + length, 1]),
  ];
  return [
    ...(isZip64 ? zip64Records : []),
    packFields("42222442", [0x06054b50, 0, 0, count, count, ...location, comment.length]),
    Buffer.from(comment),
  ];
}

/**
 * Writes a zip archive, also in forms that zip libraries do not offer. An entry is `{ path,
 * content }`, with optional `isStreamed` and overrides of `method`, `flags`, `crc`, `size`, `extra`.
 */
export function createZipBytes(entries, { isZip64 = false, comment = "" } = {}) {
  const localParts = [];
  const directoryParts = [];
  let offset = 0;
  for (const entry of entries) {
    const { localPart, directoryPart } = encodeEntry(entry, { offset, isZip64 });
    localParts.push(localPart);
    directoryParts.push(directoryPart);
    offset += localPart.length;
  }
  const directory = Buffer.concat(directoryParts);
  const endRecords = encodeEndRecords({
    count: entries.length,
    length: directory.length,
    offset,
    isZip64,
    comment,
  });
  return new Uint8Array(Buffer.concat([...localParts, directory, ...endRecords]));
}
