import { CodedError } from "../../utils/CodedError";
import { ALBUM_NAME } from "../../utils/session/options";
import { getCurrentJob, getOutputUri, setExportState, updateJob } from "./currentJob";
import { getFailureReason } from "./failureReasons";
import { writeExportFile } from "./writeExportFile";

/** Exports one photo of the current job, and leaves it "done", "failed", or "queued" to be redone. */
export async function exportPhoto(runtime, photo) {
  const { fileSystem, system } = runtime.services;
  const job = getCurrentJob(runtime);
  const outputUri = getOutputUri(runtime, job, photo.id);

  // iOS discards GPU work in the background without an error, so a photo interrupted then is redone.
  const controller = new AbortController();
  const unsubscribe = system.subscribeToForeground((isForeground) => {
    if (!isForeground) controller.abort();
  });
  try {
    await setExportState(runtime, [photo], "exporting");
    const { isMetadataComplete } = await writeExportFile(runtime, {
      job,
      photo,
      outputUri,
      signal: controller.signal,
    });
    const { isWithoutAlbum } = await deliverFile(runtime, job, outputUri);
    await Promise.all([
      setExportState(runtime, [photo], "done"),
      updateJob(runtime, {
        withoutAlbumCount: job.withoutAlbumCount + (isWithoutAlbum ? 1 : 0),
        incompleteMetadataNames: job.incompleteMetadataNames.concat(
          isMetadataComplete ? [] : photo.fileName,
        ),
      }),
    ]);
  } catch (error) {
    if (controller.signal.aborted) await setExportState(runtime, [photo], "queued");
    else await setExportState(runtime, [photo], "failed", getFailureReason(error.code));
    await updateJob(runtime);
  } finally {
    unsubscribe();
  }
  // A file that remains is deleted with the job's directory.
  if (job.destination === "library") await fileSystem.deleteEntry(outputUri).catch(() => {});
}

/** Saves the file to the photo library. A file for the share sheet stays until the job ends. */
async function deliverFile({ services, exporting }, job, uri) {
  if (job.destination === "share") return { isWithoutAlbum: false };
  const albumName = job.saveToAlbum && exporting.store.getState().canUseAlbum ? ALBUM_NAME : null;
  try {
    const { isInAlbum } = await services.mediaLibrary.savePhoto({ uri, albumName });
    return { isWithoutAlbum: job.saveToAlbum && !isInAlbum };
  } catch (cause) {
    throw new CodedError("ERR_LIBRARY_SAVE", `Cannot save uri ${uri} to the photo library`, {
      cause,
    });
  }
}
