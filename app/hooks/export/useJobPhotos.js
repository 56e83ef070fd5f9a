import { useRecords } from "../useRecords";

/** Returns the photos of `job` that are in one of `exportStates`. */
export function useJobPhotos(job, ...exportStates) {
  return useRecords("photos").filter(
    (photo) => photo.id in job.items && exportStates.includes(photo.exportState),
  );
}
