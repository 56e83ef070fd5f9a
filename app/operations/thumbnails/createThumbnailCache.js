import { LRUCache } from "lru-cache";
import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { runInForeground } from "../../utils/async/runInForeground";
import { withTemporaryFile } from "../../utils/files/withTemporaryFile";
import { createRequestQueue } from "./createRequestQueue";
import { getPhotoPrefix, getThumbnailPath, THUMBNAIL_VARIANTS } from "./thumbnailPath";

const VARIANTS = Object.keys(THUMBNAIL_VARIANTS);

/**
 * Rendered thumbnails as JPEG files, with only their paths in memory.
 * A `thumbnail` is `{ photo, values, lut, variant }`.
 */
export function createThumbnailCache({ services: { fileSystem, system }, renderer }) {
  const queue = createRequestQueue();
  const indexes = Object.fromEntries(VARIANTS.map((variant) => [variant, createIndex(variant)]));
  let latestWrite = Promise.resolve();

  function createIndex(variant) {
    return new LRUCache({
      max: THUMBNAIL_VARIANTS[variant].maxFileCount,
      dispose(_, path, reason) {
        if (reason === "evict") deleteFile(path);
      },
    });
  }

  function deleteFile(path) {
    // A file that remains is indexed at the next launch, and evicted in its turn.
    return fileSystem.deleteEntry(fileSystem.getCacheUri(path)).catch(() => {});
  }

  async function writeThumbnail({ variant, ...edit }) {
    const path = getThumbnailPath({ variant, ...edit });
    if (indexes[variant].has(path)) return;
    const { shortEdge } = THUMBNAIL_VARIANTS[variant];
    const bytes = await runInForeground(system, () =>
      renderer.renderThumbnail({ ...edit, shortEdge }),
    );
    // Writes are not atomic, and a truncated JPEG would load without an error.
    await withTemporaryFile(fileSystem, "jpg", async (temporaryUri) => {
      await fileSystem.writeBytes(temporaryUri, bytes);
      await fileSystem.moveFile(temporaryUri, fileSystem.getCacheUri(path));
    });
    indexes[variant].set(path, true);
  }

  return {
    /** Indexes the files of earlier launches. Unlisted files are rendered again. */
    async loadIndex() {
      for (const [variant, { directory }] of Object.entries(THUMBNAIL_VARIANTS)) {
        const directoryUri = fileSystem.getCacheUri(directory);
        const entries = await fileSystem.listDirectory(directoryUri).catch(() => []);
        entries.forEach(({ name }) => indexes[variant].set(`${directory}/${name}`, true));
      }
    },

    getThumbnailUri: (thumbnail) => fileSystem.getCacheUri(getThumbnailPath(thumbnail)),

    /** Also marks the thumbnail as recently used. */
    hasThumbnail: (thumbnail) =>
      indexes[thumbnail.variant].get(getThumbnailPath(thumbnail)) === true,

    /** Queues `thumbnail` for rendering and returns a function that cancels the request. */
    requestThumbnail(thumbnail, { isVisible, onSuccess, onFailure }) {
      function run() {
        latestWrite = writeThumbnail(thumbnail);
        return latestWrite;
      }
      return queue.addRequest({ photo: thumbnail.photo, run, isVisible, onSuccess, onFailure });
    },

    /** Unindexes a file that failed to load: the operating system purges the cache at any time. */
    invalidateThumbnail(thumbnail) {
      indexes[thumbnail.variant].delete(getThumbnailPath(thumbnail));
    },

    async deletePhotoThumbnails(photoIds) {
      // A write in progress would leave a picture of a removed photo behind.
      await Promise.allSettled([latestWrite]);
      const yieldWhenDue = createTimeSlicer();
      for (const variant of VARIANTS) {
        const prefixes = new Set(photoIds.map((photoId) => getPhotoPrefix(variant, photoId)));
        for (const path of [...indexes[variant].keys()]) {
          if (!prefixes.has(path.slice(0, path.indexOf(".") + 1))) continue;
          indexes[variant].delete(path);
          await deleteFile(path);
          await yieldWhenDue();
        }
      }
    },
  };
}
