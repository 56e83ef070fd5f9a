import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { removeExtension } from "../../utils/lut/fileNames";
import { readCubeFile } from "../../utils/lut/readCubeFile";
import { createRecordBuilder } from "./createRecordBuilder";
import { describeFailure } from "./importFailures";

// Each write stores the whole collection. A record that waits for one is safe in its sidecar.
const RECORDS_PER_WRITE = 25;

/** Sorts by directory and then by name, with "2" before "10". */
function sortSources(sources) {
  const collator = new Intl.Collator("en", { numeric: true });
  const getDirectory = (source) => source.directoryNames.join("\t");
  const getName = (source) => removeExtension(source.fileName ?? "");
  return [...sources].sort(
    (first, second) =>
      collator.compare(getDirectory(first), getDirectory(second)) ||
      collator.compare(getName(first), getName(second)),
  );
}

/** Stores the file and texture of one LutSource, and resolves to the record to add. */
function storeSource({ services, database, renderer }, source, buildRecord) {
  return source.withFile(async (uri) => {
    const cube = await readCubeFile(services.fileSystem, uri);
    const record = buildRecord(source, cube);
    try {
      await database.luts.storeFile(record, uri);
      await renderer.writeLutTexture(record.id, cube);
    } catch (error) {
      await database.luts.removeWithFiles([record.id]);
      throw error;
    }
    return record;
  });
}

/** Adds `sources` to the library one at a time, until `signal` is aborted. */
export async function importSources(runtime, sources, { signal, onProgress }) {
  const { luts } = runtime.database;
  const buildRecord = createRecordBuilder(luts.getAll());
  const yieldWhenDue = createTimeSlicer();
  const addedLuts = [];
  const pendingLuts = [];
  const failures = [];

  for (const source of sortSources(sources)) {
    if (signal.aborted) break;
    onProgress({ doneCount: addedLuts.length + failures.length, totalCount: sources.length });
    try {
      const record = await storeSource(runtime, source, buildRecord);
      addedLuts.push(record);
      pendingLuts.push(record);
    } catch (error) {
      if (error.code !== "ERR_ABORTED") failures.push(describeFailure(source, error));
    }
    if (pendingLuts.length === RECORDS_PER_WRITE) await luts.add(pendingLuts.splice(0));
    await yieldWhenDue();
  }
  if (pendingLuts.length > 0) await luts.add(pendingLuts);
  return { addedLuts, failures };
}
