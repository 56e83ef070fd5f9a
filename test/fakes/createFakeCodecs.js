import {
  BITMAP_HEADER_LENGTH,
  decodeBitmapHeader,
  encodeBitmapHeader,
} from "../../app/utils/bitmap/bitmapHeader";
import { CodedError } from "../../app/utils/CodedError";
import { decodeJpegPixels, encodeJpegPixels } from "../helpers/jpegCodec";

/** The `photoCodec` and `jpegEncoder` services for small JPEG files, which are never resized. */
export function createFakeCodecs(fileSystem) {
  async function decodePhoto({ sourceUri, outputUri }) {
    const image = decodeJpegPixels(await fileSystem.readBytes(sourceUri));
    if (!image) throw new CodedError("ERR_PHOTO_DECODE", `Cannot decode sourceUri ${sourceUri}`);
    await fileSystem.writeBytes(
      outputUri,
      Buffer.concat([encodeBitmapHeader(image), image.pixels]),
    );
    const { width, height } = image;
    return { width, height, sourceWidth: width, sourceHeight: height };
  }

  async function encodeJpeg({ bitmapUri, outputUri, quality }) {
    const bytes = await fileSystem.readBytes(bitmapUri);
    const image = { ...decodeBitmapHeader(bytes), pixels: bytes.subarray(BITMAP_HEADER_LENGTH) };
    await fileSystem.writeBytes(outputUri, encodeJpegPixels(image, quality));
  }

  return {
    photoCodec: { decodePhoto, isHeicSupported: async () => false },
    jpegEncoder: { encodeJpeg },
  };
}
