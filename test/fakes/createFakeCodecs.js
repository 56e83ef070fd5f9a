import { CodedError } from "../../app/utils/CodedError";
import { decodeBitmapFile, encodeBitmapFile } from "../helpers/bitmapFiles";
import { decodeJpegPixels, encodeJpegPixels } from "../helpers/jpegCodec";

/** The `photoCodec` and `jpegEncoder` services for small JPEG files, which are never resized. */
export function createFakeCodecs(fileSystem) {
  async function decodePhoto({ sourceUri, outputUri }) {
    const image = decodeJpegPixels(await fileSystem.readBytes(sourceUri));
    if (!image) throw new CodedError("ERR_PHOTO_DECODE", `Cannot decode sourceUri ${sourceUri}`);
    await fileSystem.writeBytes(outputUri, encodeBitmapFile(image));
    const { width, height } = image;
    return { width, height, sourceWidth: width, sourceHeight: height };
  }

  async function encodeJpeg({ bitmapUri, outputUri, quality }) {
    const image = decodeBitmapFile(await fileSystem.readBytes(bitmapUri));
    await fileSystem.writeBytes(outputUri, encodeJpegPixels(image, quality));
  }

  return {
    photoCodec: { decodePhoto, isHeicSupported: async () => false },
    jpegEncoder: { encodeJpeg },
  };
}
