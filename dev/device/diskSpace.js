import { CodedError } from "../../app/utils/CodedError";
import { getConditions } from "./conditions";

const NORMAL_AVAILABLE_BYTES = 64e9;
const LOW_AVAILABLE_BYTES = 20e6;

export function getAvailableBytes() {
  return getConditions().lowStorage ? LOW_AVAILABLE_BYTES : NORMAL_AVAILABLE_BYTES;
}

/** Throws ERR_FILE_WRITE when the current conditions refuse a file of `byteCount` bytes. */
export function assertWritable(uri, byteCount = 0) {
  if (getConditions().failFileWrite || byteCount > getAvailableBytes()) {
    throw new CodedError("ERR_FILE_WRITE", `No space left for ${byteCount} bytes at uri ${uri}`);
  }
}
