import { BYTES_PER_PIXEL } from "../../app/utils/bitmap/bitmapHeader";
import { CodedError } from "../../app/utils/CodedError";
import { callCodecWorker } from "../codec/codecClient";
import { STUB_HEIC_BYTES } from "../codec/stubHeic";
import { getConditions } from "../device/conditions";
import { assertWritable } from "../device/diskSpace";
import { findLocalFile, writeLocalFile } from "../files/localFiles";

export const photoCodec = {
  isHeicSupported: async () => getConditions().heicEncoder,

  async decodePhoto(options) {
    const size = await callCodecWorker("decodePhoto", options);
    assertWritable(options.outputUri, size.width * size.height * BYTES_PER_PIXEL);
    return size;
  },

  /** Browsers have no HEIC encoder, so every call writes the same stub image. */
  async encodeHeic({ bitmapUri, outputUri }) {
    const { heicEncoder, failEncode, failFileWrite } = getConditions();
    if (!heicEncoder || failEncode || failFileWrite || !(await findLocalFile(bitmapUri))) {
      throw new CodedError("ERR_HEIC_ENCODE", `Failed to encode bitmapUri ${bitmapUri}`);
    }
    await writeLocalFile(outputUri, STUB_HEIC_BYTES);
  },
};
