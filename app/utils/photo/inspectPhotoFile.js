import { CodedError } from "../CodedError";
import { withFileHandle } from "../files/withFileHandle";
import { detectPhotoFormat } from "./detectPhotoFormat";
import { readPhotoTags } from "./readPhotoTags";

/** Enough for the EXIF and ICC segments of a JPEG. */
const HEADER_LENGTH = 256 * 1024;

/** Reads what import needs to know about the photo at `uri` before it is decoded. */
export async function inspectPhotoFile(fileSystem, { uri, name }) {
  const header = await withFileHandle(fileSystem.openReader(uri), (reader) =>
    reader.read(0, HEADER_LENGTH),
  );
  if (header.length === 0) throw new CodedError("ERR_PHOTO_EMPTY", `Empty file at uri ${uri}`);

  const fileType = detectPhotoFormat(header, name);
  if (fileType === null)
    throw new CodedError("ERR_PHOTO_FORMAT", `Unsupported file signature at uri ${uri}`);

  const { exif, icc } = readPhotoTags(header);
  const orientation = exif?.Orientation?.value;
  return {
    ...fileType,
    orientation:
      Number.isInteger(orientation) && orientation >= 1 && orientation <= 8 ? orientation : 1,
    assumeAdobeRgb:
      fileType.format === "jpeg" && !icc && exif?.InteroperabilityIndex?.description === "R03",
  };
}
