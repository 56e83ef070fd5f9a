import { createZipBytes } from "../../../test/helpers/createZipBytes";
import {
  CUBE_TEXT,
  getImportedLuts,
  getImportResult,
  getLutNames,
  importFiles,
} from "../../../test/helpers/lutFixture";
import { launchRuntime, listFileUris } from "../../../test/helpers/runtimeFixture";
import { importLuts } from "./importLuts";

const WARM_ENTRY = { path: "Warm.cube", content: CUBE_TEXT };

let runtime;

function importArchive(entries) {
  return importFiles(runtime, { "Film.zip": createZipBytes(entries) });
}

function createArchiveEntry(path, entries, fields) {
  return { path, content: createZipBytes(entries), ...fields };
}

beforeEach(async () => {
  runtime = await launchRuntime();
});

test("an archive made on macOS becomes a pack without its hidden files", async () => {
  const paths = ["Film/", "Film/V-Log/Cafe\u0301.cube", "Film/.DS_Store", "__MACOSX/Film/._a.cube"];
  await importArchive(paths.map((path) => ({ path, content: CUBE_TEXT, isStreamed: true })));
  expect(getImportResult(runtime)).toMatchObject({
    addedLuts: [
      { name: "Café", packName: "Film", subdirectory: "V-Log", intendedInputSpace: "v-log" },
    ],
    skippedCount: 0,
    failures: [],
  });
});

test("other files are skipped without being inflated", async () => {
  await importArchive([{ path: "Tutorial.mp4", content: "", method: 14, size: 3e9 }, WARM_ENTRY]);
  expect(getImportResult(runtime)).toMatchObject({ skippedCount: 1, failures: [] });
});

test.each([
  ["stored", 0],
  ["deflated", 8],
])("%s archives open three levels deep", async (_description, method) => {
  const innerEntry = createArchiveEntry("Soft.zip", [WARM_ENTRY], { method });
  await importArchive([createArchiveEntry("Sony.ZIP", [innerEntry], { method })]);
  expect(getImportedLuts(runtime)).toMatchObject([
    { name: "Warm", packName: "Film", subdirectory: "Sony / Soft" },
  ]);
});

test("an archive at the fourth level is reported", async () => {
  const thirdLevel = createArchiveEntry("3.zip", [createArchiveEntry("4.zip", [WARM_ENTRY])]);
  await importArchive([createArchiveEntry("2.zip", [thirdLevel])]);
  expect(getImportResult(runtime).failures).toEqual([
    { name: "2 / 3 / 4.zip", reason: expect.stringContaining("up to 3 levels deep") },
  ]);
});

test.each([
  ["a wrong CRC", { path: "a.cube", crc: 1 }, "damaged"],
  ["a size above 64 MB", { path: "a.cube", size: 65 * 1024 * 1024 }, "64 MB limit"],
  ["17 directories", { path: `${"d/".repeat(17)}a.cube` }, "more than 16 folders deep"],
  ["an inner archive above 2 GB", { path: "a.zip", size: 3e9 }, "limited to 2 GB"],
  ["a damaged inner archive", { path: "a.zip" }, "damaged"],
])("an entry with %s fails alone", async (_description, fields, expectedText) => {
  await importArchive([{ content: CUBE_TEXT, ...fields }, WARM_ENTRY]);
  expect(getImportResult(runtime).failures).toMatchObject([
    { reason: expect.stringContaining(expectedText) },
  ]);
  expect(getLutNames(runtime)).toEqual(["Warm"]);
});

test("an encrypted archive is reported once", async () => {
  await importArchive(["a.cube", "b.cube"].map((path) => ({ path, content: CUBE_TEXT, flags: 1 })));
  expect(getImportResult(runtime).failures).toEqual([
    { name: "Film.zip", reason: expect.stringContaining("encrypted") },
  ]);
});

test("an incomplete download is reported as damaged", async () => {
  await importFiles(runtime, { "Film.zip": createZipBytes([WARM_ENTRY]).slice(0, -30) });
  expect(getImportResult(runtime).failures).toEqual([
    { name: "Film.zip", reason: expect.stringContaining("damaged or incomplete") },
  ]);
});

test("an archive from a content provider is imported through a copy that is deleted", async () => {
  const file = { uri: "content://drive/1", name: "Film.zip", isTemporary: false };
  runtime.device.files.set(file.uri, createZipBytes([createArchiveEntry("a.zip", [WARM_ENTRY])]));
  await importLuts(runtime, { files: [file] });
  expect(getLutNames(runtime)).toEqual(["Warm"]);
  expect(listFileUris(runtime, "file:///cache/temporary/")).toEqual([]);
  expect(listFileUris(runtime, "content://")).toEqual([file.uri]);
});
