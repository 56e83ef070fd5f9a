import { discardPickedFile } from "../../utils/files/withLocalFile";
import { withTemporaryFile } from "../../utils/files/withTemporaryFile";
import { MAX_LUT_COUNT } from "../../utils/lut/lutLimits";
import { assertWithinLimit, createScan } from "./createScan";
import { describeRefusal } from "./importFailures";
import { reportImportResult } from "./importResult";
import { importSources } from "./importSources";
import { scanSelection } from "./scanSelection";

function getRemainingCapacity({ database }) {
  const importedCount = database.luts.getAll().filter((lut) => !lut.isBuiltIn).length;
  return Math.max(0, MAX_LUT_COUNT - importedCount);
}

function updateTask({ library }, changes) {
  library.store.setState(({ importTask }) => ({ importTask: { ...importTask, ...changes } }));
}

/** Finds every LUT before it reads any, so that an import past a limit is refused at once. */
async function scanAndImport(runtime, selection, scan) {
  await scanSelection(scan, selection);
  const { sources, skippedCount, failures: scanFailures } = scan.findings;
  assertWithinLimit("ERR_LIBRARY_FULL", sources.length, getRemainingCapacity(runtime));

  const { addedLuts, failures } = await importSources(runtime, sources, {
    signal: scan.signal,
    onProgress: (progress) => updateTask(runtime, progress),
  });
  const cancelledCount = sources.length - addedLuts.length - failures.length;
  return { addedLuts, failures: [...scanFailures, ...failures], skippedCount, cancelledCount };
}

/** Imports picked `files`, which may be zip archives, or a picked `directory`. */
export async function importLuts(runtime, { files = [], directory = null }) {
  const { services, library, messages } = runtime;
  const { fileSystem } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  updateTask(runtime, { doneCount: 0, totalCount: 0, isStopping: false, abortController });

  try {
    const result = await withTemporaryFile(fileSystem, "archives", (temporaryUri) =>
      scanAndImport(
        runtime,
        { files, directory },
        createScan({ fileSystem, signal, temporaryUri }),
      ),
    );
    reportImportResult(runtime, result);
  } catch (error) {
    if (!signal.aborted) messages.showAlert(describeRefusal(error, getRemainingCapacity(runtime)));
  }
  library.store.setState({ importTask: null });
  for (const file of files) await discardPickedFile(fileSystem, file);
}

/** Stops the running import. The LUTs that it has added stay. */
export function cancelLutImport(runtime) {
  const { importTask } = runtime.library.store.getState();
  if (importTask === null) return;
  importTask.abortController.abort();
  updateTask(runtime, { isStopping: true });
}
