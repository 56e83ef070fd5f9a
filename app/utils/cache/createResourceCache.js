import { LRUCache } from "lru-cache";

/**
 * A least-recently-used cache of objects that have a `dispose` method. A resource that is evicted
 * while in use is disposed when its last user finishes. A failed load is not cached.
 */
export function createResourceCache(maxCount) {
  const entries = new LRUCache({ max: maxCount, dispose: releaseEntry });

  function releaseEntry(entry) {
    entry.referenceCount -= 1;
    if (entry.referenceCount === 0) entry.resource?.dispose();
  }

  function addEntry(key, loadResource) {
    // The cache holds the first reference.
    const entry = { referenceCount: 1, resource: null };
    entry.loading = loadResource().then(
      (resource) => {
        entry.resource = resource;
      },
      (error) => {
        if (entries.peek(key) === entry) entries.delete(key);
        throw error;
      },
    );
    entries.set(key, entry);
    return entry;
  }

  return {
    /** Resolves to the result of `callback(resource)`. The resource is valid until then. */
    async withResource(key, loadResource, callback) {
      const entry = entries.get(key) ?? addEntry(key, loadResource);
      entry.referenceCount += 1;
      try {
        await entry.loading;
        return await callback(entry.resource);
      } finally {
        releaseEntry(entry);
      }
    },

    deleteResource(key) {
      entries.delete(key);
    },
  };
}
