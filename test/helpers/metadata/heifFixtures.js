import { STUB_HEIC_BYTES } from "../../../dev/codec/stubHeic";
import { joinBytes, packUint } from "./binary";

export const PLAIN_HEIC = Buffer.from(STUB_HEIC_BYTES);

const PRIMARY_ID = 1;

export function buildBox(type, ...parts) {
  const payload = joinBytes(...parts);
  return joinBytes(packUint(payload.length + 8, 4), type, payload);
}

function buildFullBox(type, version, ...parts) {
  return buildBox(type, [version, 0, 0, 0], ...parts);
}

function getPlainHeicBox(type) {
  const offset = PLAIN_HEIC.indexOf(type) - 4;
  return PLAIN_HEIC.subarray(offset, offset + PLAIN_HEIC.readUInt32BE(offset));
}

export const item = {
  exif: (tiff, prefix = "Exif\0\0") => ({
    info: "Exif\0",
    data: joinBytes(packUint(prefix.length, 4), prefix, tiff),
    describedId: PRIMARY_ID,
  }),
  xmp: (data, encoding = "") => ({
    info: `mime\0application/rdf+xml\0${encoding}`,
    data,
    describedId: PRIMARY_ID,
  }),
};

function joinData(items) {
  return joinBytes(...items.map(({ data }) => data));
}

function buildLocations(items, version, mdatDataOffset) {
  const idSize = version === 2 ? 4 : 2;
  const locations = items.map(({ id, data, isInIdat }, index) => {
    const earlierItems = items.slice(0, index).filter((other) => other.isInIdat === isInIdat);
    const method = version === 0 ? [] : packUint(isInIdat ? 1 : 0, 2);
    const baseOffset = packUint(isInIdat ? 0 : mdatDataOffset, 8);
    const extent = joinBytes(packUint(joinData(earlierItems).length, 4), packUint(data.length, 4));
    return joinBytes(packUint(id, idSize), method, [0, 0], baseOffset, [0, 1], extent);
  });
  return buildFullBox("iloc", version, [0x44, 0x80], packUint(items.length, idSize), ...locations);
}

function buildMeta(items, locationVersion, mdatDataOffset) {
  const entries = items.map(({ id, info }) =>
    buildFullBox("infe", 2, packUint(id, 2), [0, 0], info),
  );
  const references = items
    .filter(({ describedId }) => describedId)
    .map(({ id, describedId }) =>
      buildBox("cdsc", packUint(id, 2), [0, 1], packUint(describedId, 2)),
    );
  return buildFullBox(
    "meta",
    0,
    getPlainHeicBox("hdlr"),
    getPlainHeicBox("pitm"),
    buildFullBox("iinf", 0, packUint(items.length, 2), ...entries),
    buildFullBox("iref", 0, ...references),
    getPlainHeicBox("iprp"),
    buildBox("idat", joinData(items.filter(({ isInIdat }) => isInIdat))),
    buildLocations(items, locationVersion, mdatDataOffset),
  );
}

/** A decodable HEIC with `metadataItems`, in one of the layouts that encoders write. */
export function buildHeif(metadataItems, layout = {}) {
  const { locationVersion = 1, mdatSize = "32-bit", isMetaLast, isImageInIdat } = layout;
  const image = {
    info: "hvc1\0",
    data: getPlainHeicBox("mdat").subarray(8),
    isInIdat: isImageInIdat,
  };
  const items = [image, ...metadataItems].map((entry, index) => ({
    ...entry,
    id: PRIMARY_ID + index,
  }));

  const data = joinData(items.filter(({ isInIdat }) => !isInIdat));
  const mdatHeader = {
    "32-bit": joinBytes(packUint(data.length + 8, 4), "mdat"),
    "64-bit": joinBytes(packUint(1, 4), "mdat", packUint(data.length + 16, 8)),
    zero: joinBytes(packUint(0, 4), "mdat"),
  }[mdatSize];

  const fileType = getPlainHeicBox("ftyp");
  const precedingMetaLength = isMetaLast ? 0 : buildMeta(items, locationVersion, 0).length;
  const meta = buildMeta(
    items,
    locationVersion,
    fileType.length + precedingMetaLength + mdatHeader.length,
  );
  return joinBytes(fileType, ...(isMetaLast ? [mdatHeader, data, meta] : [meta, mdatHeader, data]));
}
