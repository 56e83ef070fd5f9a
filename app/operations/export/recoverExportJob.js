import { getCurrentJob, listJobPhotos, setExportState, updateJob } from "./currentJob";
import { deleteExportFiles } from "./exportCommands";
import { getFailureReason } from "./failureReasons";

/** At launch, prepares a job that was running when the process ended to be resumed. */
export async function recoverExportJob(runtime) {
  const job = getCurrentJob(runtime);
  if (!job) {
    await deleteExportFiles(runtime);
    return;
  }

  // The encoders hold the whole image, so a photo interrupted twice has probably exhausted memory.
  const [photo] = listJobPhotos(runtime, "exporting");
  if (photo?.id === job.interruptedPhotoId) {
    await setExportState(runtime, [photo], "failed", getFailureReason("ERR_INTERRUPTED_TWICE"));
  } else if (photo) {
    await setExportState(runtime, [photo], "queued");
  }

  const unfinishedStatus = job.status === "cancelled" ? "cancelled" : "pending";
  const isFinished = listJobPhotos(runtime, "queued", "none").length === 0;
  await updateJob(runtime, {
    status: isFinished ? "finished" : unfinishedStatus,
    interruptedPhotoId: photo?.id ?? job.interruptedPhotoId,
  });
}
