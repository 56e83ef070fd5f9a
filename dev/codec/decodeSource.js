import { load as loadTags } from "exifreader";
import { imageSize } from "image-size";
import { CodedError } from "../../app/utils/CodedError";
import { insertExif } from "../samples/insertExif";
import { DISPLAY_P3 } from "./colorSpaces";

const MAX_PIXEL_COUNT = 120_000_000;
const HEIF_BRANDS = ["heic", "heix", "hevc", "hevx", "mif1", "msf1"];

function readTags(bytes) {
  // Workers have no DOMParser, which XMP needs.
  return loadTags(bytes.buffer, { excludeTags: { xmp: true } });
}

async function decodeHeic(bytes) {
  // Required on first use, because evaluating the package compiles libheif.
  const { data, width, height } = await require("heic-decode")({ buffer: bytes });
  const isDisplayP3 = readTags(bytes)["ICC Description"]?.description.includes("P3");
  return {
    image: await createImageBitmap(new ImageData(data, width, height)),
    colorSpace: isDisplayP3 ? DISPLAY_P3 : null,
  };
}

/** Decodes the largest JPEG that is embedded in a TIFF-based RAW file. */
async function decodeRawPreview(bytes) {
  const orientation = readTags(bytes).Orientation?.value ?? 1;
  const previews = [];
  for (let offset = 0; offset < bytes.length; offset++) {
    if (bytes[offset] !== 0xff || bytes[offset + 1] !== 0xd8 || bytes[offset + 2] !== 0xff)
      continue;
    const candidate = new Blob([insertExif(bytes.subarray(offset), { orientation })]);
    previews.push(await createImageBitmap(candidate).catch(() => null));
  }
  const [image] = previews.filter(Boolean).sort((first, second) => second.width - first.width);
  if (!image) throw new Error("The RAW file has no JPEG preview");
  return { image, colorSpace: null };
}

/**
 * Decodes `file` to an upright ImageBitmap. `colorSpace` is set when the pixels still need
 * conversion to sRGB; the browser itself applies the profiles of JPEG and PNG files.
 */
export async function decodeSource(file) {
  try {
    const bytes = await file.bytes();
    const { width, height, type } = imageSize(bytes);
    if (width * height > MAX_PIXEL_COUNT) {
      const message = `${width} x ${height} pixels exceed the limit of ${MAX_PIXEL_COUNT}`;
      throw new CodedError("ERR_PHOTO_TOO_LARGE", message);
    }
    if (HEIF_BRANDS.includes(type)) return await decodeHeic(bytes);
    if (type === "tiff") return await decodeRawPreview(bytes);
    return { image: await createImageBitmap(file), colorSpace: null };
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw new CodedError("ERR_PHOTO_DECODE", `Failed to decode file ${file.name}: ${error}`);
  }
}
