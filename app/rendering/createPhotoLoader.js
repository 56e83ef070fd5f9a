import pLimit from "p-limit";
import { createResourceCache } from "../utils/cache/createResourceCache";
import { withTemporaryFile } from "../utils/files/withTemporaryFile";
import { assertNotAborted } from "../utils/async/assertNotAborted";
import { readBitmapImage } from "./bitmapFile";
import { createSampleScene } from "./createSampleScene";
import { decodeImage, MAX_TEXTURE_SIZE } from "./images";

// The editor's photo, its two neighbors, and one gallery tile.
const MAX_LOADED_PROXY_COUNT = 4;

/** Loads photos as Skia images. */
export function createPhotoLoader({ fileSystem, photoCodec }, scratchTarget) {
  const proxies = createResourceCache(MAX_LOADED_PROXY_COUNT);
  const lockDecoder = pLimit(1);

  async function loadProxy(photo) {
    if (photo === null) return createSampleScene(scratchTarget);
    return decodeImage(await fileSystem.readBytes(fileSystem.getDocumentUri(photo.proxyPath)));
  }

  function decodeOriginal({ photo, maxSize, region, signal }) {
    assertNotAborted(signal);
    return withTemporaryFile(fileSystem, "bmp", async (outputUri) => {
      await photoCodec.decodePhoto({
        sourceUri: fileSystem.getDocumentUri(photo.localCopyPath),
        outputUri,
        maxSize: Math.min(maxSize, MAX_TEXTURE_SIZE),
        region,
        assumeAdobeRgb: photo.assumeAdobeRgb,
      });
      return readBitmapImage(fileSystem, outputUri);
    });
  }

  return {
    /** Resolves to the result of `callback(image)`. A null `photo` gives the sample scene. */
    withProxy: (photo, callback) =>
      proxies.withResource(photo?.proxyPath ?? "sample", () => loadProxy(photo), callback),

    /**
     * Decodes the original of `photo`, or its `region`, within `maxSize`. The caller disposes the
     * image. Requests run one at a time, and one whose `signal` aborts while it waits is skipped.
     */
    loadOriginal: (request) => lockDecoder(() => decodeOriginal(request)),
  };
}
