import { copyMetadata } from "../../../modules/photo-codec/metadata/copyMetadata";
import { waitForAll } from "../../utils/async/waitForAll";
import { CodedError } from "../../utils/CodedError";
import { getWorkingByteCount } from "../../utils/export/storageEstimates";
import { withTemporaryFile } from "../../utils/files/withTemporaryFile";

/**
 * Decodes, renders and encodes one photo of `job`, and writes it with its metadata to `outputUri`.
 * Resolves to `{ isMetadataComplete }`.
 */
export async function writeExportFile(runtime, { job, photo, outputUri, signal }) {
  const { fileSystem } = runtime.services;
  await assertFreeSpace(fileSystem, getWorkingByteCount(photo, job.maxSize));

  const encoded = await withTemporaryFile(fileSystem, "bmp", async (bitmapUri) => {
    const size = await renderPhoto(runtime, { job, photo, bitmapUri, signal });
    return { ...size, encodedBytes: await encodeBitmap(runtime.services, bitmapUri, job) };
  });
  const { bytes, isComplete } = copyMetadata({
    ...encoded,
    sourceBytes: await fileSystem.readBytes(fileSystem.getDocumentUri(photo.localCopyPath)),
    includeLocation: job.includeLocation,
  });
  await fileSystem.writeBytes(outputUri, bytes);
  return { isMetadataComplete: isComplete };
}

async function assertFreeSpace(fileSystem, requiredByteCount) {
  const availableByteCount = await fileSystem.getAvailableBytes();
  if (availableByteCount < requiredByteCount) {
    throw new CodedError(
      "ERR_LOW_STORAGE",
      `Required ${requiredByteCount} bytes, available ${availableByteCount}`,
    );
  }
}

function renderPhoto(
  { services: { fileSystem, photoCodec }, renderer },
  { job, photo, bitmapUri, signal },
) {
  const { values, lut } = job.items[photo.id];
  return withTemporaryFile(fileSystem, "bmp", async (decodedUri) => {
    const decoding = photoCodec.decodePhoto({
      sourceUri: fileSystem.getDocumentUri(photo.localCopyPath),
      outputUri: decodedUri,
      maxSize: job.maxSize ?? undefined,
      assumeAdobeRgb: photo.assumeAdobeRgb,
    });
    const rendering = renderer.renderBitmapFile({
      photo,
      inputUri: decodedUri,
      inputWrite: decoding,
      outputUri: bitmapUri,
      values,
      lut,
      signal,
    });
    const [{ width, height }] = await waitForAll([decoding, rendering]);
    return { width, height };
  });
}

function encodeBitmap({ fileSystem, photoCodec, jpegEncoder }, bitmapUri, { format, quality }) {
  const encode = format === "heic" ? photoCodec.encodeHeic : jpegEncoder.encodeJpeg;
  return withTemporaryFile(fileSystem, format, async (outputUri) => {
    await encode({ bitmapUri, outputUri, quality });
    return fileSystem.readBytes(outputUri);
  });
}
