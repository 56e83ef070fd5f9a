export const EXPORT_FORMATS = [
  { value: "jpeg", label: "JPEG", extension: "jpg" },
  { value: "heic", label: "HEIC", extension: "heic" },
];

export const QUALITY_RANGE = { min: 50, max: 100, step: 1, defaultValue: 90, unit: "" };

export const PROXY_SIZES = [1024, 2048];

/** Android album names allow only word characters, spaces and hyphens. */
export const ALBUM_NAME = "Printlight";

export const DEFAULT_PREFERENCES = {
  id: "preferences",
  defaultFormat: "jpeg",
  defaultQuality: QUALITY_RANGE.defaultValue,
  albumDefault: true,
  proxySize: 1024,
  starterSeeded: false,
};
