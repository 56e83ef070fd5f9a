import { PROXY_DIRECTORY } from "./photos/writeProxy";

/** Returns the bytes that the app's photos, LUTs, and proxies and caches take on disk. */
export async function measureStorage({ services: { fileSystem } }) {
  const measureDirectory = async (uri) => (await fileSystem.getSize(uri)) ?? 0;
  const proxyByteCount = await measureDirectory(fileSystem.getDocumentUri(PROXY_DIRECTORY));
  return {
    photos: await measureDirectory(fileSystem.getDocumentUri("photos")),
    luts: await measureDirectory(fileSystem.getDocumentUri("luts")),
    previews: proxyByteCount + (await measureDirectory(fileSystem.getCacheUri(""))),
  };
}
