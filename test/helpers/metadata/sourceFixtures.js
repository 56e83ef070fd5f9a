import { deflateSync } from "node:zlib";
import { joinBytes, packUint } from "./binary";
import { buildBox, buildHeif, item } from "./heifFixtures";
import { buildJpeg, segment } from "./jpegFixtures";
import {
  EXIF_FIELDS,
  GPS_FIELDS,
  MAIN_FIELDS,
  buildCameraExif,
  buildTiff,
  field,
} from "./tiffFixtures";
import { buildXmp } from "./xmpFixtures";

/** The CRC is left at zero. */
export function buildChunk(type, ...parts) {
  const data = joinBytes(...parts);
  return joinBytes(packUint(data.length, 4), type, data, Buffer.alloc(4));
}

/** Places `chunks` after the image data. */
export function buildPng(...chunks) {
  const imageChunks = [buildChunk("IHDR", Buffer.alloc(13)), buildChunk("IDAT", [0])];
  return joinBytes("\x89PNG\r\n\x1a\n", ...imageChunks, ...chunks, buildChunk("IEND"));
}

export function buildCompressedXmpChunk(packet) {
  return buildChunk("iTXt", "XML:com.adobe.xmp\0", [1, 0, 0, 0], deflateSync(packet));
}

function buildRaf(preview) {
  const header = Buffer.concat([Buffer.from("FUJIFILMCCD-RAW ")], 84);
  return joinBytes(header, packUint(92, 4), packUint(preview.length, 4), preview);
}

function buildCr3(packet) {
  const canonBox = buildBox(
    "uuid",
    Buffer.from("85c0b687820f11e08111f4ce462b6a48", "hex"),
    buildBox("CMT1", buildTiff(MAIN_FIELDS)),
    buildBox("CMT2", buildTiff(EXIF_FIELDS)),
    buildBox("CMT4", buildTiff(GPS_FIELDS)),
  );
  const xmpBox = buildBox("uuid", Buffer.from("be7acfcb97a942e89c71999491e3afac", "hex"), packet);
  return joinBytes(buildBox("ftyp", "crx "), buildBox("moov", canonBox), xmpBox);
}

const exif = buildCameraExif();
const xmp = buildXmp();
const jpeg = buildJpeg(segment.exif(exif), segment.xmp(xmp));
const xmpFields = { 0x02bc: field.bytes(xmp) };

/** A file of each supported container, all with the same camera, GPS and XMP rating. */
export const SOURCES = {
  JPEG: jpeg,
  HEIC: buildHeif([item.exif(exif), item.xmp(xmp)]),
  PNG: buildPng(buildChunk("eXIf", exif), buildCompressedXmpChunk(xmp)),
  DNG: buildCameraExif({ main: xmpFields }),
  ORF: buildCameraExif({ main: xmpFields, signature: "MMOR" }),
  RW2: buildTiff(
    { 0x002e: field.bytes(jpeg), ...xmpFields },
    { signature: "IIU\0", isLittleEndian: true },
  ),
  RAF: buildRaf(jpeg),
  CR3: buildCr3(xmp),
};
