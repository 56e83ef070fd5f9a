import { DEFAULT_PREFERENCES } from "../utils/session/options";
import { useRecord } from "./useRecord";

export function usePreferences() {
  return useRecord("preferences", DEFAULT_PREFERENCES.id);
}
