import * as v from "valibot";
import { createTimeSlicer } from "../utils/async/createTimeSlicer";
import { createId } from "../utils/createId";
import { readTextFile, writeTextFile } from "../utils/files/textFile";
import { createCollection } from "./createCollection";
import { decodeRecords, encodeRecords } from "./storedValue";

const SIDECAR_EXTENSION = ".json";
const TOMBSTONE_EXTENSION = ".removed";
const tombstoneSchema = v.object({ id: v.string() });

/**
 * A collection whose records each own one file, `<name>/<id>.<extension>`, at `pathField`.
 *
 * Records and files cannot be written in one transaction, so the directory carries enough to
 * finish any interrupted change: a sidecar `<id>.json` holds each record as it was added, and a
 * tombstone file lists the ids of a removal in progress. No file is ever deleted for lacking a
 * record.
 */
export function createFileCollection({ fileSystem, pathField, ...options }) {
  const collection = createCollection(options);
  const getUri = (fileName) => fileSystem.getDocumentUri(`${options.name}/${fileName}`);
  const getFileName = (record) => record[pathField].split("/").at(-1);
  const getId = (fileName) => fileName.split(".")[0];

  function writeRecords(fileName, records) {
    return writeTextFile(fileSystem, getUri(fileName), encodeRecords(records));
  }

  async function readRecords(fileName, schema) {
    return decodeRecords(await readTextFile(fileSystem, getUri(fileName)), schema).records;
  }

  async function listFileNames() {
    const entries = await fileSystem.listDirectory(fileSystem.getDocumentUri(options.name));
    return entries.map((entry) => entry.name);
  }

  /** Moves the file at `temporaryUri` into the directory, then adds `record`. */
  async function addWithFile(record, temporaryUri) {
    await storeFile(record, temporaryUri);
    return collection.add([record]);
  }

  /** The first half of addWithFile, for callers that add many records in one write. */
  async function storeFile(record, temporaryUri) {
    await writeRecords(record.id + SIDECAR_EXTENSION, [record]);
    await fileSystem.moveFile(temporaryUri, getUri(getFileName(record)));
  }

  async function removeWithFiles(ids) {
    const tombstoneName = createId() + TOMBSTONE_EXTENSION;
    // Removal is how users free a full disk, so it goes ahead without its tombstone.
    await writeRecords(
      tombstoneName,
      ids.map((id) => ({ id })),
    ).catch(() => {});
    await completeRemoval(ids, tombstoneName);
  }

  async function completeRemoval(ids, tombstoneName) {
    const isStored = await collection.remove(ids);
    const removedIds = new Set(ids);
    const yieldWhenDue = createTimeSlicer();
    for (const fileName of await listFileNames()) {
      if (removedIds.has(getId(fileName))) await fileSystem.deleteEntry(getUri(fileName));
      await yieldWhenDue();
    }
    if (isStored || (await collection.save())) await fileSystem.deleteEntry(getUri(tombstoneName));
  }

  async function restoreFromSidecars(fileNames) {
    const sidecarNames = fileNames.filter((fileName) => fileName.endsWith(SIDECAR_EXTENSION));
    const restoredRecords = [];
    for (const sidecarName of sidecarNames.filter((name) => !collection.get(getId(name)))) {
      const [record] = await readRecords(sidecarName, options.schema);
      if (record && fileNames.includes(getFileName(record))) restoredRecords.push(record);
      else await fileSystem.deleteEntry(getUri(sidecarName));
    }
    if (restoredRecords.length > 0)
      await collection.add(restoredRecords.sort(options.compareRecords));
  }

  /** Finishes interrupted changes, restores lost records, and returns the ids that lack a file. */
  async function reconcileWithFiles() {
    const fileNames = await listFileNames();
    const tombstoneNames = fileNames.filter((name) => name.endsWith(TOMBSTONE_EXTENSION));
    for (const tombstoneName of tombstoneNames) {
      const tombstones = await readRecords(tombstoneName, tombstoneSchema);
      await completeRemoval(
        tombstones.map(({ id }) => id),
        tombstoneName,
      );
    }
    await restoreFromSidecars(tombstoneNames.length > 0 ? await listFileNames() : fileNames);

    const existingNames = new Set(fileNames);
    const missingRecords = collection
      .getAll()
      .filter((record) => !existingNames.has(getFileName(record)));
    return missingRecords.map((record) => record.id);
  }

  return { ...collection, addWithFile, storeFile, removeWithFiles, reconcileWithFiles };
}
