// Test helpers load this file in Node, so it has no imports.

const encodeUint16 = (value) => [(value >> 8) & 0xff, value & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value >>> 16), ...encodeUint16(value)];
const encodeText = (text) => [...new TextEncoder().encode(text), 0];

function encodeRational(value) {
  const isUnitFraction = Number.isInteger(1 / value);
  const terms = isUnitFraction ? [1, 1 / value] : [Math.round(value * 1000), 1000];
  return terms.flatMap(encodeUint32);
}

const ASCII = { id: 2, unitLength: 1, encode: encodeText };
const SHORT = { id: 3, unitLength: 2, encode: encodeUint16 };
const LONG = { id: 4, unitLength: 4, encode: encodeUint32 };
const RATIONAL = {
  id: 5,
  unitLength: 8,
  encode: (value) => [value].flat().flatMap(encodeRational),
};
const UNDEFINED = { id: 7, unitLength: 1, encode: (bytes) => [...bytes] };

// Each directory lists its tags in ascending order, as TIFF requires.
const IMAGE_TAGS = {
  make: [0x010f, ASCII],
  model: [0x0110, ASCII],
  orientation: [0x0112, SHORT],
  exifOffset: [0x8769, LONG],
  gpsOffset: [0x8825, LONG],
};
const EXIF_TAGS = {
  exposureTime: [0x829a, RATIONAL],
  fNumber: [0x829d, RATIONAL],
  iso: [0x8827, SHORT],
  dateTime: [0x9003, ASCII],
  focalLength: [0x920a, RATIONAL],
  makerNote: [0x927c, UNDEFINED],
  lensModel: [0xa434, ASCII],
};
const GPS_TAGS = {
  latitudeRef: [1, ASCII],
  latitude: [2, RATIONAL],
  longitudeRef: [3, ASCII],
  longitude: [4, RATIONAL],
};

const BIG_ENDIAN_SIGNATURE = [0x4d, 0x4d, 0, 42];
const ENTRY_LENGTH = 12;
const INLINE_VALUE_LENGTH = 4;

/** Appends a directory to `tiff` and returns its offset, or undefined when it would be empty. */
function appendDirectory(tiff, definitions, tags) {
  const names = Object.keys(definitions).filter((name) => tags[name] !== undefined);
  if (names.length === 0) return undefined;

  const directoryOffset = tiff.length;
  const valuesOffset = directoryOffset + 2 + names.length * ENTRY_LENGTH + 4;
  const values = [];
  tiff.push(...encodeUint16(names.length));
  for (const name of names) {
    const [tagId, type] = definitions[name];
    const bytes = type.encode(tags[name]);
    tiff.push(...encodeUint16(tagId), ...encodeUint16(type.id));
    tiff.push(...encodeUint32(bytes.length / type.unitLength));
    if (bytes.length <= INLINE_VALUE_LENGTH) {
      tiff.push(...bytes, ...new Uint8Array(INLINE_VALUE_LENGTH - bytes.length));
    } else {
      tiff.push(...encodeUint32(valuesOffset + values.length));
      values.push(...bytes, ...new Uint8Array(bytes.length % 2));
    }
  }
  tiff.push(...encodeUint32(0), ...values);
  return directoryOffset;
}

function encodeTiff(tags) {
  const tiff = [...BIG_ENDIAN_SIGNATURE, ...encodeUint32(0)];
  const exifOffset = appendDirectory(tiff, EXIF_TAGS, tags);
  const gpsOffset = appendDirectory(tiff, GPS_TAGS, tags);
  const imageOffset = appendDirectory(tiff, IMAGE_TAGS, { ...tags, exifOffset, gpsOffset });
  tiff.splice(BIG_ENDIAN_SIGNATURE.length, 4, ...encodeUint32(imageOffset));
  return tiff;
}

/** Returns `jpegBytes` with an Exif segment of `tags`, whose keys are those of the tables above. */
export function insertExif(jpegBytes, tags) {
  const payload = [...encodeText("Exif\0"), ...encodeTiff({ orientation: 1, ...tags })];
  const head = [0xff, 0xd8, 0xff, 0xe1, ...encodeUint16(payload.length + 2), ...payload];
  const bytes = new Uint8Array(head.length + jpegBytes.length - 2);
  bytes.set(head);
  bytes.set(jpegBytes.subarray(2), head.length);
  return bytes;
}
