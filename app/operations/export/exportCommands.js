import { createExportJob } from "./createExportJob";
import {
  EXPORT_DIRECTORY,
  getCurrentJob,
  getOutputUri,
  listJobPhotos,
  setExportState,
  updateJob,
} from "./currentJob";
import { openExportSheet } from "./openExportSheet";
import { runExportJob } from "./runExportJob";

/** Replaces any finished job with a new one, and runs it. See createExportJob for `options`. */
export async function exportPhotos(runtime, photos, options) {
  if (!(await requestAccess(runtime, options))) return;
  await deleteJob(runtime);
  await deleteExportFiles(runtime);
  const job = await createExportJob(runtime, photos, options);

  await setExportState(runtime, photos, "queued");
  runtime.database.exportJobs.add([job]);
  await runAndShare(runtime);
}

export async function resumeExport(runtime) {
  if (await requestAccess(runtime, getCurrentJob(runtime))) await runAndShare(runtime);
}

export async function retryFailedPhotos(runtime) {
  if (!(await requestAccess(runtime, getCurrentJob(runtime)))) return;
  setExportState(runtime, listJobPhotos(runtime, "failed"), "queued");
  await runAndShare(runtime);
}

/** Returns to the job's options for its failed photos, to try another size or format. */
export function reviseFailedPhotos(runtime) {
  const { format, quality, maxSize, destination, saveToAlbum, includeLocation } =
    getCurrentJob(runtime);
  // Finished files that wait for the share sheet are deleted with their job, so they are redone.
  const exportStates = destination === "share" ? ["failed", "done"] : ["failed"];
  openExportSheet(runtime, {
    remainingPhotoIds: listJobPhotos(runtime, ...exportStates).map((photo) => photo.id),
    initialOptions: { format, quality, maxSize, destination, saveToAlbum, includeLocation },
  });
  return deleteJob(runtime);
}

/** The current photo finishes, and finished files remain. */
export function cancelExport(runtime) {
  return updateJob(runtime, { status: "cancelled" });
}

export function shareExportedPhotos(runtime) {
  const job = getCurrentJob(runtime);
  const uris = listJobPhotos(runtime, "done").map((photo) => getOutputUri(runtime, job, photo.id));
  return runtime.services.platformFiles.shareFiles(uris);
}

/** Closes the sheet and discards its job. */
export async function closeExport(runtime) {
  const job = getCurrentJob(runtime);
  if (runtime.exporting.store.getState().isRunning) return;
  runtime.exporting.store.setState({ sheetRequest: null });
  await deleteJob(runtime);
  // Another app may still be reading shared files, so those wait for the next export or launch.
  if (job?.destination === "library") await deleteExportFiles(runtime);
}

export function deleteExportFiles({ services: { fileSystem } }) {
  return fileSystem.deleteEntry(fileSystem.getDocumentUri(EXPORT_DIRECTORY));
}

async function deleteJob(runtime) {
  const job = getCurrentJob(runtime);
  if (!job) return;
  await Promise.all([
    setExportState(runtime, listJobPhotos(runtime, "queued"), "none"),
    runtime.database.exportJobs.remove([job.id]),
  ]);
}

async function requestAccess({ services, exporting }, { destination, saveToAlbum }) {
  const { canSave, canUseAlbum } =
    destination === "share"
      ? { canSave: true, canUseAlbum: false }
      : await services.mediaLibrary.requestSaveAccess({ needsAlbum: saveToAlbum });
  exporting.store.setState({ isAccessDenied: !canSave, canUseAlbum });
  return canSave;
}

/** After failures or Cancel the summary comes first, and offers sharing as a button. */
async function runAndShare(runtime) {
  await runExportJob(runtime);
  const { destination, status, failed } = getCurrentJob(runtime);
  if (destination === "share" && status === "finished" && failed === 0)
    await shareExportedPhotos(runtime);
}
