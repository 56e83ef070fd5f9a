/** The `storage` service in memory. `items` maps each key to its value, for tests to inspect. */
export function createMemoryStorage(items = new Map()) {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}
