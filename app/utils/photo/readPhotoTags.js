import { loadView } from "exifreader";

/** Returns exifreader's `{ exif, gps, icc }` groups. A group that is absent or damaged is omitted. */
export function readPhotoTags(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    return loadView(view, { expanded: true, includeTags: { exif: true, gps: true, icc: true } });
  } catch {
    return {};
  }
}
