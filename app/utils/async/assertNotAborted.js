import { CodedError } from "../CodedError";

export function assertNotAborted(signal) {
  if (signal?.aborted) throw new CodedError("ERR_ABORTED", "The request's signal was aborted");
}
