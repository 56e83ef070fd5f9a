import { execFileSync } from "node:child_process";

/** ExifTool reports these as positions in the file, which differ between any two files. */
const FILE_OFFSET_TAGS = /:(PreviewImageStart|\w+(Image|Data|Thumbnail)Offset)$/;
const PICTURE_TAGS = /(Preview|Thumbnail)(Image|TIFF)$|:PhotoshopThumbnail$/;

/** What an export changes or leaves out on purpose; see docs/metadata.md. */
const REPLACED_TAGS = [
  /^EXIF:(IFD[1-9]|SubIFD)/,
  /^(EXIF|XMP):.*:(Orientation|(Exif)?Image(Width|Height)|ColorSpace|InteropIndex|Gamma)$/,
  /^(EXIF|XMP):.*:(WhitePoint|PrimaryChromaticities|TransferFunction|Compression)$/,
  /^(EXIF|XMP):.*:(BitsPerSample|PhotometricInterpretation|SamplesPerPixel|Strip\w+|Thumbnail\w+)$/,
  /^XMP:XMP-(x|xmpNote|crs|crd|crss|darktable|hdrgm|HDRGainMap|HDRToneMap|apdi|depthData):/,
  /^XMP:XMP-(G?Container|GDepth|GImage|GFocus|GAudio|Device|\w+Matte|depthBlurEffect):/,
  /^XMP:.*:(Format|ColorMode|ICCProfileName|\w+Digest|Region(Area|AppliedToDimensions)\w+)$/,
  /^XMP:.*(MotionPhoto|MicroVideo)/,
  /^IPTC:.*:(ObjectPreview\w+|ImageOrientation)$/,
];

const RAW_TAGS =
  /^EXIF:.*:(Make|Model|Lens(Model|Info)|ExposureTime|FNumber|ISO|FocalLength|DateTimeOriginal|GPS\w+)$/;

/** Returns ExifTool's values for each file, keyed "Format:Directory:Name". */
export function readTags(filePaths) {
  const options = ["-json", "-groupNames:0:1", "--printConv", "--composite", "-quiet", "-quiet"];
  return JSON.parse(execFileSync("exiftool", [...options, ...filePaths], { maxBuffer: 2 ** 28 }));
}

function filterTags(tags, isSelected) {
  return Object.fromEntries(Object.entries(tags).filter(([key]) => isSelected(key)));
}

/** Returns the tags that a copy must have with equal values. HEIC cannot store IPTC. */
export function selectKeptTags(tags, { supportsIptc }) {
  const formats = supportsIptc ? /^(EXIF|MakerNotes|XMP|IPTC):/ : /^(EXIF|MakerNotes|XMP):/;
  const exclusions = [FILE_OFFSET_TAGS, PICTURE_TAGS, ...REPLACED_TAGS];
  return filterTags(
    tags,
    (key) => formats.test(key) && !exclusions.some((pattern) => pattern.test(key)),
  );
}

/** Keyed by name alone, since a tag of a RAW file may move to another directory. */
export function selectRawTags(tags) {
  const entries = Object.entries(tags).filter(([key]) => RAW_TAGS.test(key));
  return Object.fromEntries(entries.map(([key, value]) => [key.split(":").at(-1), value]));
}

export function selectGpsTags(tags) {
  return filterTags(tags, (key) => /^(EXIF|XMP):.*:GPS/.test(key));
}
