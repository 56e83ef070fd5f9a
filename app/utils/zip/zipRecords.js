import { CodedError } from "../CodedError";

export function createDamageError(message, options) {
  return new CodedError("ERR_ZIP_DAMAGED", message, options);
}

/** Reads a little-endian unsigned integer of `byteCount` bytes. */
export function readUint(bytes, offset, byteCount) {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw createDamageError(`Field at offset ${offset} is outside its ${bytes.length}-byte record`);
  }
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index -= 1)
    value = value * 256 + bytes[offset + index];
  return value;
}

export function assertRange(reader, offset, length) {
  if (offset + length > reader.size) {
    throw createDamageError(`${length} bytes at offset ${offset} exceed the size ${reader.size}`);
  }
}

export function assertSignature(record, signature) {
  if (readUint(record, 0, 4) !== signature) {
    throw createDamageError(`Expected the record signature 0x${signature.toString(16)}`);
  }
}

/** Reads `length` bytes that start with `signature`. */
export async function readRecord(reader, { offset, length, signature }) {
  assertRange(reader, offset, length);
  const record = await reader.read(offset, length);
  assertSignature(record, signature);
  return record;
}
