const STORAGE_REASON = "There isn’t enough free space on this phone.";
const ENCODE_REASON = "The file couldn’t be created. Retry, or choose a smaller size.";

const REASONS_BY_CODE = {
  ERR_LOW_STORAGE: STORAGE_REASON,
  ERR_FILE_WRITE: STORAGE_REASON,
  ERR_FILE_MISSING: "Its file is missing. Remove the photo and add it again.",
  ERR_PHOTO_DECODE: "It couldn’t be opened at this size. Try a smaller size.",
  ERR_LUT_UNREADABLE: "Its LUT couldn’t be read. Import the LUT again.",
  ERR_JPEG_ENCODE: ENCODE_REASON,
  ERR_ENCODED_INVALID: ENCODE_REASON,
  ERR_HEIC_ENCODE: "The HEIC file couldn’t be created. Retry, or choose JPEG.",
  ERR_LIBRARY_SAVE: "The photo library didn’t accept it. Check photo access and free space.",
  ERR_INTERRUPTED_TWICE: "Printlight closed twice on this photo. Try a smaller size.",
};

/** Returns the text that the summary shows, and that is stored as the photo's `lastError`. */
export function getFailureReason(errorCode) {
  return (
    REASONS_BY_CODE[errorCode] ?? "It couldn’t be exported. Check that this phone has free space."
  );
}
