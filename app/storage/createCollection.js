import { createStore } from "zustand/vanilla";
import { createSerialWriter } from "./createSerialWriter";
import { decodeRecords, encodeRecords, getStorageKey } from "./storedValue";

function indexRecords(records) {
  return { records, recordsById: new Map(records.map((record) => [record.id, record])) };
}

function retryOnce(operation) {
  return operation().catch(operation);
}

/**
 * An ordered list of records, held in memory and stored as JSON under one key.
 * `add`, `patch` and `remove` change memory at once and resolve to whether the write succeeded.
 * `onWriteResult(isStored)` receives the same value.
 */
export function createCollection({ storage, name, schema, onWriteResult }) {
  const key = getStorageKey(name);
  const store = createStore(() => indexRecords([]));
  const getAll = () => store.getState().records;

  const save = createSerialWriter(async () => {
    const isStored = await retryOnce(() => storage.setItem(key, encodeRecords(getAll()))).then(
      () => true,
      () => false,
    );
    onWriteResult(isStored);
    return isStored;
  });

  function replaceAll(records) {
    store.setState(indexRecords(records));
    return save();
  }

  /** Rejects when the read fails. A damaged value is kept under another key before any write. */
  async function load() {
    const text = (await retryOnce(() => storage.getItem(key))) ?? encodeRecords([]);
    const { records, isDamaged } = decodeRecords(text, schema);
    if (isDamaged) {
      await retryOnce(() => storage.setItem(`${key}.damaged.${Date.now()}`, text));
      await replaceAll(records);
    } else {
      store.setState(indexRecords(records));
    }
    return { isDamaged };
  }

  return {
    store,
    load,
    save,
    getAll,
    get: (id) => store.getState().recordsById.get(id),
    add: (records) => replaceAll([...getAll(), ...records]),

    /** Merges `fieldsById[id]` into each record. An id without a record is ignored. */
    patch(fieldsById) {
      return replaceAll(
        getAll().map((record) =>
          record.id in fieldsById ? { ...record, ...fieldsById[record.id] } : record,
        ),
      );
    },

    remove(ids) {
      const removedIds = new Set(ids);
      return replaceAll(getAll().filter((record) => !removedIds.has(record.id)));
    },
  };
}
