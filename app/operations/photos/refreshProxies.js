import { getPreferences } from "../preferences";
import { getProxyPath, PROXY_DIRECTORY, writeProxy } from "./writeProxy";

/** Rebuilds, one at a time, each proxy that is missing or not of the preferred size. */
export function refreshProxies(runtime) {
  const { database, gallery } = runtime;

  return gallery.proxyQueue(async () => {
    // An import writes a proxy before its record, so the clean-up must not run beside one.
    const missingPaths = await gallery.importQueue(() => deleteUnreferencedProxies(runtime));
    const { proxySize } = getPreferences(runtime);
    const { missingPhotoIds } = gallery.store.getState();
    const stalePhotos = database.photos
      .getAll()
      .filter(({ id }) => !missingPhotoIds.has(id))
      .filter(
        ({ id, proxyPath }) =>
          missingPaths.has(proxyPath) || proxyPath !== getProxyPath(id, proxySize),
      );

    for (const [index, photo] of stalePhotos.entries()) {
      if (getPreferences(runtime).proxySize !== proxySize) break;
      gallery.store.setState({ pendingProxyCount: stalePhotos.length - index });
      // After a failure the photo keeps its current proxy, and the next launch tries again.
      await replaceProxy(runtime, photo, proxySize).catch(() => {});
    }
    gallery.store.setState({ pendingProxyCount: 0 });
  });
}

/** Returns the referenced proxy paths that have no file. */
async function deleteUnreferencedProxies({ services: { fileSystem }, database }) {
  const missingPaths = new Set(database.photos.getAll().map((photo) => photo.proxyPath));
  for (const entry of await fileSystem.listDirectory(fileSystem.getDocumentUri(PROXY_DIRECTORY))) {
    const isReferenced = missingPaths.delete(`${PROXY_DIRECTORY}/${entry.name}`);
    if (!isReferenced) await fileSystem.deleteEntry(entry.uri);
  }
  return missingPaths;
}

async function replaceProxy({ services, database }, photo, proxySize) {
  const { fileSystem } = services;
  const { proxyPath } = await writeProxy(services, {
    photoId: photo.id,
    sourceUri: fileSystem.getDocumentUri(photo.localCopyPath),
    assumeAdobeRgb: photo.assumeAdobeRgb,
    proxySize,
  });
  const isStored = await database.photos.patch({ [photo.id]: { proxyPath } });
  if (isStored && proxyPath !== photo.proxyPath)
    await fileSystem.deleteEntry(fileSystem.getDocumentUri(photo.proxyPath));
}
