// A directory is an object from tag number to field. A field is `{ type, count, encode }`,
// `{ directory }` for a pointer to a directory, or `{ data }` for a pointer to bytes.

import { joinBytes, packUint } from "./binary";

function createIntegerField(type, size, integers, count = integers.length) {
  const encode = (isLittleEndian) =>
    joinBytes(...integers.map((integer) => packUint(integer, size, isLittleEndian)));
  return { type, count, encode };
}

export const field = {
  ascii: (text) => ({ type: 2, count: text.length + 1, encode: () => joinBytes(text, [0]) }),
  bytes: (bytes) => ({ type: 7, count: bytes.length, encode: () => joinBytes(bytes) }),
  short: (integer) => createIntegerField(3, 2, [integer]),
  long: (integer) => createIntegerField(4, 4, [integer]),
  rationals: (...integers) => createIntegerField(5, 4, integers, integers.length / 2),
  /** Three rationals whose offset lies past the end of the block. */
  unreadable: () => createIntegerField(5, 4, [0x7fffffff], 3),
};

export function buildTiff(main, { thumbnail, isLittleEndian = false, signature } = {}) {
  const pack = (value, size) => packUint(value, size, isLittleEndian);
  const parts = [];
  let length = 0;

  function appendBytes(bytes) {
    const offset = length;
    parts.push(bytes, Buffer.alloc(bytes.length % 2));
    length += bytes.length + (bytes.length % 2);
    return offset;
  }

  function encodeValueField({ directory, data, encode }) {
    if (directory) return pack(appendDirectory(directory), 4);
    const value = data ?? encode(isLittleEndian, length);
    if (data || value.length > 4) return pack(appendBytes(value), 4);
    return Buffer.concat([value], 4);
  }

  function appendDirectory(directory, nextDirectory) {
    const fields = Object.entries(directory);
    const table = Buffer.alloc(2 + fields.length * 12 + 4);
    const offset = appendBytes(table);
    const entries = fields.map(([tag, { type = 4, count = 1, ...value }]) =>
      joinBytes(pack(tag, 2), pack(type, 2), pack(count, 4), encodeValueField(value)),
    );
    const nextOffset = nextDirectory ? appendDirectory(nextDirectory) : 0;
    joinBytes(pack(fields.length, 2), ...entries, pack(nextOffset, 4)).copy(table);
    return offset;
  }

  appendBytes(joinBytes(signature ?? (isLittleEndian ? "II*\0" : "MM\0*"), pack(8, 4)));
  appendDirectory(main, thumbnail);
  return joinBytes(...parts);
}

/**
 * A maker note with one text value, whose offset counts from the block's TIFF header as Canon's
 * and Panasonic's do. `displacement` imitates an editor that has moved the note.
 */
export function createMakerNote({ signature = "", tag, text, displacement = 0 }) {
  const headerLength = signature.length + 2 + 12 + 4;
  function encode(isLittleEndian, noteOffset) {
    const pack = (value, size) => packUint(value, size, isLittleEndian);
    const valueOffset = pack(noteOffset + headerLength + displacement, 4);
    const entry = joinBytes(pack(tag, 2), pack(2, 2), pack(text.length + 1, 4), valueOffset);
    return joinBytes(signature, pack(1, 2), entry, pack(0, 4), text, [0]);
  }
  return { type: 7, count: headerLength + text.length + 1, encode };
}

const LATITUDE = field.rationals(48, 1, 51, 1, 3024, 100);

/** The latitude as a big-endian block stores it. */
export const LATITUDE_BYTES = LATITUDE.encode(false);
export const LATITUDE_DEGREES = 48.8584;

export const MAIN_FIELDS = {
  0x010f: field.ascii("Acme"), // Make
  0x0110: field.ascii("Acme One"), // Model
  0x0112: field.short(6), // Orientation
};

export const EXIF_FIELDS = {
  0x829a: field.rationals(1, 250), // ExposureTime
  0x9003: field.ascii("2026:05:04 10:20:30"), // DateTimeOriginal
  0xa001: field.short(0xffff), // ColorSpace
  0xa002: field.short(4000), // PixelXDimension
  0xa003: field.short(3000), // PixelYDimension
  0xa434: field.ascii("Acme 35mm"), // LensModel
};

export const GPS_FIELDS = {
  1: field.ascii("N"),
  2: LATITUDE,
  3: field.ascii("E"),
  4: field.rationals(2, 1, 17, 1, 4020, 100),
};

/** A geotagged camera's block. `main`, `exif` and `gps` add or replace fields. */
export function buildCameraExif({ main, exif, gps, ...options } = {}) {
  const pointers = {
    0x8769: { directory: { ...EXIF_FIELDS, ...exif } },
    0x8825: { directory: { ...GPS_FIELDS, ...gps } },
  };
  return buildTiff({ ...MAIN_FIELDS, ...pointers, ...main }, options);
}
