import { useState } from "react";
import { useHeicSupport } from "../useHeicSupport";
import { usePreferences } from "../usePreferences";

/** Holds the options of the export being set up, starting from `initialOptions` or Settings. */
export function useExportOptions(initialOptions) {
  const preferences = usePreferences();
  const isHeicSupported = useHeicSupport();
  const [options, setOptions] = useState({
    format: preferences.defaultFormat,
    quality: preferences.defaultQuality,
    saveToAlbum: preferences.albumDefault,
    destination: "library",
    maxSize: null,
    includeLocation: true,
    ...initialOptions,
  });

  return {
    options: isHeicSupported ? options : { ...options, format: "jpeg" },
    isHeicSupported,
    changeOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
  };
}
