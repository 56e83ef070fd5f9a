import { exportPhotos } from "../../app/operations/export/exportCommands";

const DEFAULT_OPTIONS = {
  format: "jpeg",
  quality: 100,
  maxSize: null,
  destination: "library",
  saveToAlbum: true,
  includeLocation: true,
};

export function exportAllPhotos(runtime, options) {
  return exportPhotos(runtime, runtime.database.photos.getAll(), {
    ...DEFAULT_OPTIONS,
    ...options,
  });
}

export function getSavedNames({ device }) {
  return device.savedPhotos.map((photo) => photo.name);
}

/** Awaits `intercept(callIndex)` before each JPEG encode, to fail it or to act in the middle of a job. */
export function interceptEncodes({ services: { jpegEncoder } }, intercept) {
  const { encodeJpeg } = jpegEncoder;
  let callCount = 0;
  jpegEncoder.encodeJpeg = async (params) => {
    await intercept(callCount++);
    return encodeJpeg(params);
  };
}

/** Starts `operation` and resolves at its encode number `killIndex`, which never returns. */
export function killAtEncode(runtime, killIndex, operation) {
  return new Promise((resolve) => {
    interceptEncodes(
      runtime,
      (callIndex) => callIndex === killIndex && new Promise(() => resolve()),
    );
    operation(runtime);
  });
}
