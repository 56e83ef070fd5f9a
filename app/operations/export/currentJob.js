// One job exists at a time. Each photo's progress is its own `exportState`.

export const EXPORT_DIRECTORY = "exports";

export function getCurrentJob({ database }) {
  return database.exportJobs.getAll()[0];
}

export function getOutputUri({ services }, job, photoId) {
  return services.fileSystem.getDocumentUri(
    `${EXPORT_DIRECTORY}/${job.id}/${job.items[photoId].outputName}`,
  );
}

/** Returns the job's photos that are in one of `exportStates`, in the job's order. */
export function listJobPhotos(runtime, ...exportStates) {
  return getCurrentJob(runtime)
    .photoIds.map((photoId) => runtime.database.photos.get(photoId))
    .filter((photo) => exportStates.includes(photo?.exportState));
}

export function setExportState({ database }, photos, exportState, lastError = null) {
  return database.photos.patch(
    Object.fromEntries(photos.map(({ id }) => [id, { exportState, lastError }])),
  );
}

/** Stores `fields` on the job, together with its current `done` and `failed` counts. */
export function updateJob(runtime, fields) {
  const counts = {
    done: listJobPhotos(runtime, "done").length,
    failed: listJobPhotos(runtime, "failed").length,
  };
  return runtime.database.exportJobs.patch({
    [getCurrentJob(runtime).id]: { ...counts, ...fields },
  });
}
