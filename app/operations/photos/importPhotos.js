import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { discardPickedFile } from "../../utils/files/withLocalFile";
import { MAX_PHOTO_COUNT } from "../../utils/photo/photoLimits";
import { reportImportFailure } from "./importFailures";
import { importPhoto } from "./importPhoto";

/** The number of photos that can still be added, counting those waiting to be imported. */
export function getRemainingCapacity({ database, gallery }) {
  const { doneCount, totalCount } = gallery.store.getState().importProgress;
  return Math.max(0, MAX_PHOTO_COUNT - database.photos.getAll().length - (totalCount - doneCount));
}

/**
 * Imports `files` one at a time, after any import that is already running. Because imports are
 * serial, the limit holds across simultaneous picks and shares.
 */
export function importPhotos(runtime, files) {
  const { gallery, messages } = runtime;
  updateProgress(gallery, ({ totalCount }) => ({ totalCount: totalCount + files.length }));

  return gallery.importQueue(async () => {
    const yieldWhenDue = createTimeSlicer();
    let overLimitCount = 0;
    for (const file of files) {
      const { doneCount, cancelledCount } = gallery.store.getState().importProgress;
      const isCancelled = doneCount < cancelledCount;
      const isOverLimit = runtime.database.photos.getAll().length >= MAX_PHOTO_COUNT;
      if (isOverLimit && !isCancelled) overLimitCount += 1;
      try {
        if (isCancelled || isOverLimit) await discardPickedFile(runtime.services.fileSystem, file);
        else await importPhoto(runtime, file);
      } catch (error) {
        reportImportFailure(runtime, file, error);
      }
      // Discarding is synchronous. An import awaits no timer, which Android stops in the background.
      if (isCancelled || isOverLimit) await yieldWhenDue();
      updateProgress(gallery, () => ({ doneCount: doneCount + 1 }));
    }
    if (overLimitCount > 0)
      messages.showAlert(`Limit is ${MAX_PHOTO_COUNT} photos; ${overLimitCount} not added`);
  });
}

/** Skips every file that is waiting now. The current photo finishes, and later imports run. */
export function cancelPhotoImport({ gallery }) {
  updateProgress(gallery, ({ totalCount }) => ({ cancelledCount: totalCount }));
}

function updateProgress(gallery, getChanges) {
  gallery.store.setState(({ importProgress }) => {
    const progress = { ...importProgress, ...getChanges(importProgress) };
    const isFinished = progress.doneCount === progress.totalCount;
    return {
      importProgress: isFinished ? gallery.store.getInitialState().importProgress : progress,
    };
  });
}
