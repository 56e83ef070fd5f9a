import { CodedError } from "../../app/utils/CodedError";
import { callCodecWorker } from "../codec/codecClient";
import { getConditions } from "../device/conditions";

export const jpegEncoder = {
  async encodeJpeg(options) {
    const { failEncode, failFileWrite } = getConditions();
    if (failEncode || failFileWrite) {
      throw new CodedError("ERR_JPEG_ENCODE", `Failed to encode bitmapUri ${options.bitmapUri}`);
    }
    await callCodecWorker("encodeJpeg", options);
  },
};
