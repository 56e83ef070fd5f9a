import { waitForForeground } from "../../utils/async/waitForForeground";
import { getOutputPixelCount } from "../../utils/export/storageEstimates";
import { getCurrentJob, listJobPhotos, setExportState, updateJob } from "./currentJob";
import { exportPhoto } from "./exportPhoto";

/** Exports the current job's queued photos one at a time, until none is left or it is cancelled. */
export async function runExportJob(runtime) {
  const { haptics } = runtime.services;
  const { store } = runtime.exporting;
  if (store.getState().isRunning) return;

  store.setState({ isRunning: true, secondsLeft: null });
  await updateJob(runtime, { status: "running" });
  await exportQueuedPhotos(runtime);

  const skippedPhotos = listJobPhotos(runtime, "queued");
  await updateJob(runtime, { status: skippedPhotos.length > 0 ? "cancelled" : "finished" });
  await setExportState(runtime, skippedPhotos, "none");
  store.setState({ isRunning: false });
  haptics.playCompletion(getCurrentJob(runtime).failed === 0);
}

async function exportQueuedPhotos(runtime) {
  const { system } = runtime.services;
  const { store } = runtime.exporting;
  const { maxSize } = getCurrentJob(runtime);
  const countPixels = (photos) =>
    photos.reduce((total, photo) => total + getOutputPixelCount(photo, maxSize), 0);
  let elapsedSeconds = 0;
  let exportedPixelCount = 0;

  while (getCurrentJob(runtime).status === "running") {
    const [photo, ...laterPhotos] = listJobPhotos(runtime, "queued");
    if (!photo) return;
    if (!system.isForeground()) {
      store.setState({ isPaused: true });
      await waitForForeground(system);
      store.setState({ isPaused: false });
      continue;
    }

    const startTime = performance.now();
    await exportPhoto(runtime, photo);
    if (runtime.database.photos.get(photo.id)?.exportState === "done") {
      elapsedSeconds += (performance.now() - startTime) / 1000;
      exportedPixelCount += countPixels([photo]);
      store.setState({
        secondsLeft: (elapsedSeconds / exportedPixelCount) * countPixels(laterPhotos),
      });
    }
  }
}
