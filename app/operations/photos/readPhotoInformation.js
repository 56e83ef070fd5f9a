import { extractExif } from "../../../modules/photo-codec/metadata/extractExif";
import { describeCapture } from "../../utils/photo/describeCapture";
import { readPhotoTags } from "../../utils/photo/readPhotoTags";

export async function readPhotoInformation({ services: { fileSystem } }, localCopyPath) {
  const bytes = await fileSystem.readBytes(fileSystem.getDocumentUri(localCopyPath));
  const exifBytes = extractExif(bytes);
  return { ...describeCapture(exifBytes ? readPhotoTags(exifBytes) : {}), byteCount: bytes.length };
}
