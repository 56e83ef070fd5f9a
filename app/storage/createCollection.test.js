import * as v from "valibot";
import { createMemoryStorage } from "../../test/fakes/createMemoryStorage";
import { yieldToEventLoop } from "../utils/async/yieldToEventLoop";
import { createCollection } from "./createCollection";
import { encodeRecords } from "./storedValue";

const KEY = "printlight.items";
const schema = v.object({ id: v.string(), count: v.number() });
const first = { id: "a", count: 1 };
const second = { id: "b", count: 2 };

function createFixture(storedValue) {
  const storage = createMemoryStorage(
    new Map(storedValue === undefined ? [] : [[KEY, storedValue]]),
  );
  return {
    storage,
    collection: createCollection({ storage, name: "items", schema, onWriteResult() {} }),
  };
}

test("records are stored with the format version", async () => {
  const { storage, collection } = createFixture();
  await collection.add([first]);
  expect(JSON.parse(storage.items.get(KEY))).toEqual({ version: 1, records: [first] });
});

test("a patch keeps the identity of other records", async () => {
  const { collection } = createFixture();
  await collection.add([first, second]);
  await collection.patch({ a: { count: 5 } });
  expect(collection.get("a").count).toBe(5);
  expect(collection.get("b")).toBe(second);
});

test("a slow write is not overtaken by a later one", async () => {
  const { storage, collection } = createFixture();
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
    collection.add([second]);
    await yieldToEventLoop();
    storage.items.set(key, value);
  });
  await collection.add([first]);
  await yieldToEventLoop();
  expect(storage.items.get(KEY)).toBe(encodeRecords([first, second]));
});

test("changes made in one task share a write", async () => {
  const { storage, collection } = createFixture();
  const setItem = jest.spyOn(storage, "setItem");
  await Promise.all([collection.add([first]), collection.add([second])]);
  expect(setItem).toHaveBeenCalledTimes(1);
});

test("a write that fails once succeeds on its retry", async () => {
  const { storage, collection } = createFixture();
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("busy"));
  expect(await collection.add([first])).toBe(true);
});

test("a write that fails twice is given up and stays in memory", async () => {
  const { storage, collection } = createFixture();
  const setItem = jest.spyOn(storage, "setItem").mockRejectedValue(new Error("full"));
  expect(await collection.add([first])).toBe(false);
  expect(setItem).toHaveBeenCalledTimes(2);
  expect(collection.getAll()).toEqual([first]);
});

test("an invalid record costs only that record", async () => {
  const { collection } = createFixture(
    encodeRecords([first, { id: "x", count: "many" }, null, second]),
  );
  await collection.load();
  expect(collection.getAll()).toEqual([first, second]);
});

test.each(['{"version', "", "null", "[]", '{"version":1,"records":7}'])(
  "the corrupt value %j is kept under another key",
  async (value) => {
    const { storage, collection } = createFixture(value);
    expect(await collection.load()).toEqual({ isDamaged: true });
    const backupKey = [...storage.items.keys()].find((key) => key.startsWith(`${KEY}.damaged.`));
    expect(storage.items.get(backupKey)).toBe(value);
  },
);

test("a failed read is not overwritten", async () => {
  const { storage, collection } = createFixture(encodeRecords([first]));
  jest.spyOn(storage, "getItem").mockRejectedValue(new Error("locked"));
  await expect(collection.load()).rejects.toThrow("locked");
  expect(storage.items.get(KEY)).toBe(encodeRecords([first]));
});

test("a later format version is not overwritten", async () => {
  const { storage, collection } = createFixture('{"version":2}');
  await expect(collection.load()).rejects.toMatchObject({ code: "ERR_FORMAT_VERSION" });
  expect(storage.items.get(KEY)).toBe('{"version":2}');
});
