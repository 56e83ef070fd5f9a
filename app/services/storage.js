import AsyncStorage from "@react-native-async-storage/async-storage";

/** @returns {Promise<string | null>} Null when `key` was never written. A failed read rejects. */
export function getItem(key) {
  return AsyncStorage.getItem(key);
}

/** Stores the string `value`. Android cannot read back a value over about 2 MB. */
export function setItem(key, value) {
  return AsyncStorage.setItem(key, value);
}
