// The fixtures share no code with modules/photo-codec/metadata, so they cannot share its faults.

/** Concatenates byte arrays and Latin-1 strings. */
export function joinBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));
}

export function packUint(value, size, isLittleEndian = false) {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64BE(BigInt(value));
  return isLittleEndian ? bytes.subarray(8 - size).reverse() : bytes.subarray(8 - size);
}

export function findBytes(bytes, sequence) {
  return Buffer.from(bytes).indexOf(sequence);
}

export function containsBytes(bytes, sequence) {
  return findBytes(bytes, sequence) !== -1;
}
