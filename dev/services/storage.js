import { getConditions } from "../device/conditions";

export const storage = {
  getItem: async (key) => localStorage.getItem(key),

  async setItem(key, value) {
    if (getConditions().failStorageWrite) throw new Error(`Failed to write key ${key}`);
    localStorage.setItem(key, value);
  },
};
