import * as v from "valibot";
import {
  createCubeContents,
  CUBE_TEXT,
  getImportedLuts,
  getImportResult,
  getLutNames,
  importDirectory,
  importFiles,
} from "../../../test/helpers/lutFixture";
import { getAlertTexts, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { encodeRecords } from "../../storage/storedValue";
import { MAX_LUT_COUNT } from "../../utils/lut/lutLimits";
import { lutSchema } from "../../utils/session/recordSchemas";

let runtime;

function createCubeNames(count) {
  return Array.from({ length: count }, (_, index) => `${index}.cube`);
}

async function fillLibrary(count) {
  const [starter] = runtime.database.luts.getAll();
  await runtime.database.luts.add(
    Array.from({ length: count }, (_, index) => ({
      ...starter,
      id: `id${index}`,
      isBuiltIn: false,
    })),
  );
}

beforeEach(async () => {
  runtime = await launchRuntime();
});

test("2,001 LUTs are refused before any is copied", async () => {
  const copyFile = jest.spyOn(runtime.services.fileSystem, "copyFile");
  await importDirectory(runtime, "All", createCubeContents(createCubeNames(2001)));
  expect(getAlertTexts(runtime)).toEqual([
    expect.stringContaining("Limit is 2,000 LUTs; none were added"),
  ]);
  expect(copyFile).not.toHaveBeenCalled();
});

test("an import that would overfill the library is refused with the remaining room", async () => {
  await fillLibrary(1998);
  await importFiles(runtime, createCubeContents(createCubeNames(3)));
  expect(getAlertTexts(runtime)).toEqual([expect.stringContaining("room for 2 more")]);
  expect(getImportedLuts(runtime)).toHaveLength(1998);
});

test("an import may fill the library exactly", async () => {
  await fillLibrary(1998);
  await importFiles(runtime, createCubeContents(createCubeNames(2)));
  expect(getImportedLuts(runtime)).toHaveLength(2000);
});

test("a full library of the largest records is below the 2 MB that Android can read", async () => {
  const longName = "胶".repeat(300);
  const domain = `LUT_1D_INPUT_RANGE ${-Math.PI * 1e-6} ${-1.2345678901234567e-6}\n`;
  await importDirectory(runtime, longName, {
    [`片${longName}/${longName}.cube`]: domain + CUBE_TEXT,
  });
  const [lut] = getImportedLuts(runtime);
  const largestRecord = v.parse(lutSchema, {
    ...lut,
    size: 65536,
    sortIndex: 1e6,
    inputSpace: "display-p3",
    intendedInputSpace: "display-p3",
    lastUsedAt: lut.importedAt,
  });
  const storedValue = encodeRecords(Array(MAX_LUT_COUNT + 1).fill(largestRecord));
  expect(Buffer.byteLength(storedValue)).toBeLessThan(2_000_000);
});

test("directories are read 16 levels deep, and a deeper one is reported", async () => {
  const paths = [`${"d/".repeat(16)}a.cube`, `${"d/".repeat(17)}b.cube`];
  await importDirectory(runtime, "Deep", createCubeContents(paths));
  expect(getLutNames(runtime)).toEqual(["a"]);
  expect(getImportResult(runtime).failures[0].reason).toContain("more than 16 folders deep");
});

test("a file above 64 MB is rejected before it is copied", async () => {
  jest.spyOn(runtime.services.fileSystem, "getSize").mockResolvedValue(65 * 1024 * 1024);
  const copyFile = jest.spyOn(runtime.services.fileSystem, "copyFile");
  await importDirectory(runtime, "Film", { "Huge.cube": CUBE_TEXT });
  expect(getImportResult(runtime).failures[0].reason).toContain("64 MB limit");
  expect(copyFile).not.toHaveBeenCalled();
});
