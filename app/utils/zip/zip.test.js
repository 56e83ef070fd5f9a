import * as fc from "fast-check";
import { createExtraField, createZipBytes } from "../../../test/helpers/createZipBytes";
import { listZipEntries } from "./listZipEntries";
import { readZipEntry } from "./readZipEntry";

// Several chunks long, also when deflated.
const LONG_TEXT = Array.from({ length: 8000 }, (_, index) => Math.sin(index)).join("\n");
const ENTRY = { path: "a.cube", content: LONG_TEXT };

function createReader(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

async function readArchive(bytes) {
  const reader = createReader(bytes);
  const texts = [];
  for (const entry of await listZipEntries(reader)) {
    const chunks = [];
    await readZipEntry(reader, entry, (chunk) => chunks.push(chunk));
    texts.push(Buffer.concat(chunks).toString());
  }
  return texts;
}

test.each([
  ["deflated entries", {}, {}],
  ["stored entries", { method: 0 }, {}],
  ["data descriptors", { isStreamed: true }, {}],
  ["stored entries with data descriptors", { method: 0, isStreamed: true }, {}],
  ["Zip64 records", {}, { isZip64: true }],
  ["a comment of the maximum length", {}, { comment: "x".repeat(0xffff) }],
])("an archive with %s gives the original content", async (_description, fields, options) => {
  const entries = [ENTRY, { path: "empty", content: "" }].map((entry) => ({ ...entry, ...fields }));
  expect(await readArchive(createZipBytes(entries, options))).toEqual([LONG_TEXT, ""]);
});

test.each([
  ["backslashes", { path: "Film\\Warm\\a.cube" }, ["Film", "Warm", "a.cube"]],
  ["relative segments", { path: "/../.././Film/a.cube" }, ["Film", "a.cube"]],
  ["unflagged UTF-8", { path: "胶片/é.cube" }, ["胶片", "é.cube"]],
  ["code page 437", { path: [0x80, 0x82, 0x94, 0xe1, 0xff] }, ["Çéöß\u00a0"]],
  [
    "a Unicode extra field",
    { path: "???", extra: createExtraField(0x7075, Buffer.from("\x01\0\0\0\0Лес")) },
    ["Лес"],
  ],
])("a path with %s is split into its names", async (_description, fields, expected) => {
  const [entry] = await listZipEntries(createReader(createZipBytes([{ content: "", ...fields }])));
  expect([...entry.directoryNames, entry.fileName]).toEqual(expected);
});

test("directory entries are not listed", async () => {
  expect(await readArchive(createZipBytes([{ path: "Film/", content: "" }]))).toEqual([]);
});

test.each([
  ["a wrong CRC", { crc: 1 }, "ERR_ZIP_DAMAGED"],
  ["less content than it declares", { size: LONG_TEXT.length + 1 }, "ERR_ZIP_DAMAGED"],
  ["encryption", { flags: 1 }, "ERR_ZIP_ENCRYPTED"],
  ["LZMA compression", { method: 14 }, "ERR_ZIP_METHOD"],
])("an entry with %s is rejected", async (_description, fields, code) => {
  await expect(readArchive(createZipBytes([{ ...ENTRY, ...fields }]))).rejects.toMatchObject({
    code,
  });
});

test("content beyond the declared size is never written", async () => {
  const reader = createReader(createZipBytes([{ ...ENTRY, size: 100 }]));
  const [entry] = await listZipEntries(reader);
  const writeChunk = jest.fn();
  await expect(readZipEntry(reader, entry, writeChunk)).rejects.toThrow("size or CRC");
  expect(writeChunk).not.toHaveBeenCalled();
});

test.each([0, 10, 5000, -1])("an archive cut at byte %d is damaged", async (endOffset) => {
  const bytes = createZipBytes([ENTRY]).slice(0, endOffset);
  await expect(readArchive(bytes)).rejects.toMatchObject({ code: "ERR_ZIP_DAMAGED" });
});

test("any changed byte gives the original content or a zip error", async () => {
  const content = LONG_TEXT.slice(0, 300);
  const bytes = createZipBytes([{ path: "a", content }], { isZip64: true });
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
    const changedBytes = bytes.map((byte, offset) => (offset === index ? value : byte));
    const outcome = await readArchive(changedBytes).then(String, (error) => error.code);
    expect([content, "ERR_ZIP_DAMAGED", "ERR_ZIP_ENCRYPTED", "ERR_ZIP_METHOD"]).toContain(outcome);
  });
  await fc.assert(property, { seed: 1, numRuns: 1500 });
});
