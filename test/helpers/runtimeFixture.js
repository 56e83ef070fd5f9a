import { createRuntime } from "../../app/operations/createRuntime";
import { loadStoredData } from "../../app/operations/launch/loadStoredData";
import { importPhotos } from "../../app/operations/photos/importPhotos";
import { createId } from "../../app/utils/createId";
import { insertExif } from "../../dev/samples/insertExif";
import { createFakeDevice, createFakeServices } from "../fakes/createFakeServices";
import { encodeJpegPixels } from "./jpegCodec";
import { createPixelImage } from "./pixelImages";

/** Launches the app without its screens. Pass an earlier runtime's `device` to restart it. */
export async function launchRuntime(device = createFakeDevice()) {
  const runtime = { ...createRuntime(createFakeServices(device)), device };
  await loadStoredData(runtime);
  return runtime;
}

/** Returns an 8 × 8 JPEG of the RGB `color`. `exif` holds tags of insertExif. */
export function createJpegBytes({ color = [118, 118, 118], exif } = {}) {
  const bytes = encodeJpegPixels(
    createPixelImage(8, 8, () => color),
    100,
  );
  return exif ? new Uint8Array(insertExif(bytes, exif)) : bytes;
}

/** Returns a PickedFile like those that the system pickers copy into the cache. */
export function createPickedFile({ device }, name, bytes = createJpegBytes()) {
  const uri = `file:///picker/${createId()}`;
  device.files.set(uri, bytes);
  return { uri, name, isTemporary: true };
}

export function createPickedPhotos(runtime, count) {
  const bytes = createJpegBytes();
  return Array.from({ length: count }, (_, index) =>
    createPickedFile(runtime, `${index + 1}.jpg`, bytes),
  );
}

/** Imports `count` photos named 1.jpg, 2.jpg and so on, and returns every photo record. */
export async function addPhotos(runtime, count) {
  await importPhotos(runtime, createPickedPhotos(runtime, count));
  return runtime.database.photos.getAll();
}

export function listFileUris({ device }, prefix) {
  return [...device.files.keys()].filter((uri) => uri.startsWith(prefix));
}

export function getPhotoNames({ database }) {
  return database.photos.getAll().map((photo) => photo.fileName);
}

export function getAlertTexts({ messages }) {
  return messages.store.getState().alerts.map((alert) => alert.text);
}
