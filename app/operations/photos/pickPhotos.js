import { MAX_PHOTO_COUNT } from "../../utils/photo/photoLimits";
import { getRemainingCapacity, importPhotos } from "./importPhotos";

const PICKER_FAILURE_TEXT =
  "Those photos couldn’t be loaded. If they’re stored in iCloud or another cloud library, download them to this phone first.";

/** Opens the system picker for `source` ("library" or "files") and imports what is chosen. */
export async function pickPhotos(runtime, source) {
  const { services, gallery, messages } = runtime;
  const { photoPicker } = services;
  const limit = Math.min(getRemainingCapacity(runtime), photoPicker.maxSelectionCount);
  if (limit === 0) {
    messages.showAlert(`Limit is ${MAX_PHOTO_COUNT} photos. Remove some to add more.`);
    return;
  }

  let files = [];
  gallery.store.setState({ isPicking: true });
  try {
    files = await (source === "files"
      ? photoPicker.pickFromFiles()
      : photoPicker.pickFromLibrary({ limit }));
  } catch {
    messages.showAlert(PICKER_FAILURE_TEXT);
  }
  gallery.store.setState({ isPicking: false });
  await importPhotos(runtime, files);
}

/** Imports a pick that was made while Android had destroyed the app's activity. */
export async function importPendingPhotos(runtime) {
  try {
    await importPhotos(runtime, await runtime.services.photoPicker.getPendingPhotos());
  } catch {
    runtime.messages.showAlert(PICKER_FAILURE_TEXT);
  }
}
