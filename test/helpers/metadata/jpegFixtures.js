import { encode } from "jpeg-js";
import { joinBytes, packUint } from "./binary";

function encodePattern(step) {
  const data = Uint8Array.from({ length: 16 * 16 * 4 }, (_, index) => index * step);
  return encode({ width: 16, height: 16, data }, 50).data;
}

/** A JPEG with a JFIF segment and no metadata. */
export const PLAIN_JPEG = encodePattern(7);

/** Stands for a thumbnail or preview of the unedited photo. */
export const PREVIEW_JPEG = encodePattern(13);
export const PREVIEW_IMAGE_DATA = PREVIEW_JPEG.subarray(-24, -8);

export const EXTENSION_GUID = "0123456789ABCDEF0123456789ABCDEF";

export function buildSegment(marker, ...parts) {
  const payload = joinBytes(...parts);
  return joinBytes([0xff, marker], packUint(payload.length + 2, 2), payload);
}

export const segment = {
  exif: (tiff) => buildSegment(0xe1, "Exif\0\0", tiff),
  xmp: (packet) => buildSegment(0xe1, "http://ns.adobe.com/xap/1.0/\0", packet),
  icc: (profile) => buildSegment(0xe2, "ICC_PROFILE\0", [1, 1], profile),
  photoshop: (...resources) => buildSegment(0xed, "Photoshop 3.0\0", ...resources),
  iptc: (datasets) => segment.photoshop(buildResource(0x0404, buildIptc(datasets))),
};

export function buildExtendedXmpSegments(packet, chunkLength = 60_000) {
  return Array.from({ length: Math.ceil(packet.length / chunkLength) }, (_, index) => {
    const offset = index * chunkLength;
    const header = joinBytes(EXTENSION_GUID, packUint(packet.length, 4), packUint(offset, 4));
    const chunk = packet.subarray(offset, offset + chunkLength);
    return buildSegment(0xe1, "http://ns.adobe.com/xmp/extension/\0", header, chunk);
  });
}

export function buildJpeg(...segments) {
  return joinBytes(PLAIN_JPEG.subarray(0, 2), ...segments, PLAIN_JPEG.subarray(2));
}

export function buildResource(id, data) {
  const padding = Buffer.alloc(data.length % 2);
  return joinBytes("8BIM", packUint(id, 2), [0, 0], packUint(data.length, 4), data, padding);
}

export const DATASET = { keyword: 25, city: 90, copyright: 116, preview: 202 };

/** @param {[number, string | Buffer][]} datasets Numbers and values in the application record. */
export function buildIptc(datasets) {
  return joinBytes(
    ...datasets.flatMap(([number, value]) => [[0x1c, 2, number], packUint(value.length, 2), value]),
  );
}
