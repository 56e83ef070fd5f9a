import { withTemporaryFile } from "../../utils/files/withTemporaryFile";

export const PROXY_DIRECTORY = "proxies";
const PROXY_QUALITY = 90;

export function getProxyPath(photoId, proxySize) {
  return `${PROXY_DIRECTORY}/${photoId}-${proxySize}.jpg`;
}

/** Writes a photo's JPEG proxy, and returns its path and the photo's upright full size. */
export function writeProxy(services, { photoId, sourceUri, assumeAdobeRgb, proxySize }) {
  const { fileSystem, photoCodec, jpegEncoder } = services;
  const proxyPath = getProxyPath(photoId, proxySize);

  return withTemporaryFile(fileSystem, "bmp", async (bitmapUri) => {
    const { sourceWidth, sourceHeight } = await photoCodec.decodePhoto({
      sourceUri,
      outputUri: bitmapUri,
      maxSize: proxySize,
      assumeAdobeRgb,
    });
    const outputUri = fileSystem.getDocumentUri(proxyPath);
    await jpegEncoder.encodeJpeg({ bitmapUri, outputUri, quality: PROXY_QUALITY });
    return { proxyPath, width: sourceWidth, height: sourceHeight };
  });
}
