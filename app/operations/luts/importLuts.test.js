import {
  createCubeContents,
  CUBE_TEXT,
  encodeContent,
  getImportedLuts,
  getImportResult,
  getLutNames,
  importDirectory,
  importFiles,
} from "../../../test/helpers/lutFixture";
import {
  createPickedFile,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { cancelLutImport, importLuts } from "./importLuts";

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
});

describe("files", () => {
  test("a LUT is stored unchanged and survives a restart", async () => {
    await importFiles(runtime, { "Warm.CUBE": CUBE_TEXT });
    const [lut] = getImportedLuts(await launchRuntime(runtime.device));
    expect(lut).toMatchObject({ name: "Warm", kind: "1D", size: 2, packName: null });
    expect(runtime.device.files.get(`file:///documents/${lut.filePath}`)).toEqual(
      encodeContent(CUBE_TEXT),
    );
  });

  test("an import with nothing to report is confirmed without the result sheet", async () => {
    await importFiles(runtime, { "Warm.cube": CUBE_TEXT });
    expect(runtime.messages.store.getState().confirmation.text).toBe("1 LUT added");
    expect(getImportResult(runtime)).toBeNull();
  });

  test.each([
    ["Short.cube", "LUT_3D_SIZE 2\n0 0 0", "Expected 8 entries, found 1."],
    ["Guide.pdf", "%PDF-1.7", "It isn’t a .cube or .zip file."],
  ])("%s is listed with its reason, and the others are added", async (name, content, reason) => {
    await importFiles(runtime, { [name]: content, "Warm.cube": CUBE_TEXT });
    expect(getImportResult(runtime).failures).toEqual([{ name, reason }]);
    expect(getLutNames(runtime)).toEqual(["Warm"]);
  });

  test("a rejected file leaves nothing behind", async () => {
    const expectedUris = listFileUris(runtime, "file:///");
    await importFiles(runtime, { "Short.cube": "LUT_3D_SIZE 2" });
    expect(listFileUris(runtime, "file:///")).toEqual(expectedUris);
  });

  test("a file that cannot be stored leaves nothing behind", async () => {
    const expectedUris = listFileUris(runtime, "file:///");
    jest.spyOn(runtime.services.fileSystem, "moveFile").mockRejectedValue(new Error("full"));
    await importFiles(runtime, { "Warm.cube": CUBE_TEXT });
    expect(listFileUris(runtime, "file:///")).toEqual(expectedUris);
  });

  test("LUTs whose records were not written appear at the next launch", async () => {
    jest.spyOn(runtime.services.storage, "setItem").mockRejectedValue(new Error("full"));
    await importDirectory(runtime, "Film", createCubeContents(["a.cube", "b.cube"]));
    expect(getImportedLuts(await launchRuntime(runtime.device))).toEqual(getImportedLuts(runtime));
  });

  test("a log LUT is detected but not adapted", async () => {
    await importFiles(runtime, { "Warm V-Log.cube": CUBE_TEXT });
    expect(getImportResult(runtime).addedLuts).toMatchObject([
      { intendedInputSpace: "v-log", inputSpace: "srgb" },
    ]);
  });

  test("Cancel keeps the finished LUTs and discards the other files", async () => {
    jest
      .spyOn(runtime.renderer, "writeLutTexture")
      .mockImplementation(() => cancelLutImport(runtime));
    await importFiles(runtime, createCubeContents(["a.cube", "b.cube", "c.cube"]));
    expect(getLutNames(runtime)).toEqual(["a"]);
    expect(getImportResult(runtime).cancelledCount).toBe(2);
    expect(listFileUris(runtime, "file:///picker/")).toEqual([]);
  });
});

describe("names", () => {
  test("numbers sort by value", async () => {
    await importFiles(runtime, createCubeContents(["Look 10.cube", "look 2.cube", "Look.cube"]));
    expect(getLutNames(runtime)).toEqual(["Look", "look 2", "Look 10"]);
  });

  test("a duplicate is numbered", async () => {
    await importFiles(runtime, { "Warm.cube": CUBE_TEXT });
    await importDirectory(runtime, "Film", createCubeContents(["a/Warm.cube", "b/Warm.cube"]));
    expect(getLutNames(runtime)).toEqual(["Warm", "Warm (2)", "Warm (3)"]);
  });

  test("a name is kept as text and is no part of the path", async () => {
    await importFiles(runtime, { "../电影 100%.cube": CUBE_TEXT });
    const [lut] = getImportedLuts(runtime);
    expect(lut).toMatchObject({ name: "../电影 100%", filePath: `luts/${lut.id}.cube` });
  });

  test.each([
    ["Warm.cube", "Warm"],
    ["Warm.cube.txt", "Warm"],
    [null, "Sunset"],
  ])("the file name %j with a TITLE gives %j", async (fileName, expected) => {
    const file = createPickedFile(runtime, fileName, encodeContent(`TITLE "Sunset"\n${CUBE_TEXT}`));
    await importLuts(runtime, { files: [file] });
    expect(getLutNames(runtime)).toEqual([expected]);
  });
});

describe("directories", () => {
  test("a directory becomes a pack whose LUTs keep their subdirectory", async () => {
    await importDirectory(runtime, "Film", createCubeContents(["Warm/Soft/b.cube", "a.cube"]));
    expect(getImportedLuts(runtime)).toMatchObject([
      { name: "a", packName: "Film", subdirectory: "" },
      { name: "b", packName: "Film", subdirectory: "Warm / Soft" },
    ]);
  });

  test("a second pack of the same name stays separate", async () => {
    await importDirectory(runtime, "LUTs", { "a.cube": CUBE_TEXT });
    await importDirectory(runtime, "LUTs", { "a.cube": CUBE_TEXT });
    expect(getImportedLuts(runtime).map((lut) => lut.packName)).toEqual(["LUTs", "LUTs (2)"]);
  });

  test("other files are counted as skipped, except those that macOS hides", async () => {
    const names = ["a.cube", "Read me.txt", ".DS_Store", "._a.cube", "__MACOSX/b.cube"];
    await importDirectory(runtime, "Film", createCubeContents(names));
    expect(getImportResult(runtime)).toMatchObject({
      addedLuts: [{ name: "a" }],
      skippedCount: 1,
      failures: [],
    });
  });

  test("the picked directory is left as it was", async () => {
    await importDirectory(runtime, "Film", { "a.cube": CUBE_TEXT, "b.cube": "" });
    expect(listFileUris(runtime, "content://")).toHaveLength(2);
  });
});
