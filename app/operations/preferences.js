import { DEFAULT_PREFERENCES } from "../utils/session/options";

export function getPreferences({ database }) {
  return database.preferences.get(DEFAULT_PREFERENCES.id);
}

export function savePreferences({ database }, fields) {
  return database.preferences.patch({ [DEFAULT_PREFERENCES.id]: fields });
}
