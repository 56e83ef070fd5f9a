import { CodedError } from "../../app/utils/CodedError";
import { getLocalFile, writeLocalFile } from "../files/localFiles";
import { createCanvasContext } from "./createCanvasContext";

export async function encodeJpeg({ bitmapUri, outputUri, quality }) {
  try {
    const image = await createImageBitmap(await getLocalFile(bitmapUri));
    const context = createCanvasContext(image);
    context.drawImage(image, 0, 0);
    image.close();
    const jpeg = await context.canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
    await writeLocalFile(outputUri, jpeg);
  } catch (error) {
    throw new CodedError("ERR_JPEG_ENCODE", `Failed to encode bitmapUri ${bitmapUri}: ${error}`);
  }
}
