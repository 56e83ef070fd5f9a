import {
  addPhotos,
  createCubeFile,
  createJpegFile,
  decodePixels,
  expect,
  getPixel,
  importLutFiles,
  listSavedFiles,
  openApp,
  readSavedFile,
  readStoredRecords,
  tapButtons,
  test,
} from "./helpers";
import { createZipFile } from "./helpers/library";

/** 300 LUTs in two archives inside a third. Only "Crème" changes a photo: it halves blue. */
function createPack() {
  const fillers = Array.from({ length: 298 }, (_, index) =>
    createCubeFile({ name: `Rec709/Look ${index + 1}.cube` }),
  );
  const warmLut = createCubeFile({
    name: "Rec709/Crème.cube",
    mapColor: ([red, green, blue]) => [red, green, blue / 2],
  });
  return createZipFile("Film Pack.zip", [
    createZipFile("Volume 1.zip", [...fillers.slice(0, 149), warmLut]),
    createZipFile("Volume 2.zip", [...fillers.slice(149), createCubeFile({ name: "Slate.cube" })]),
  ]);
}

test("a purchased pack of 300 LUTs becomes an evenly graded, exported shoot", async ({ page }) => {
  test.slow();
  await openApp(page);

  await test.step("import three exposures of one scene, and the pack", async () => {
    await addPhotos(
      page,
      [118, 85, 138].map((level) =>
        createJpegFile({ name: `${level}.jpg`, color: [level, level, level] }),
      ),
    );
    await page.getByText("3 of 500").waitFor();
    await tapButtons(page, "LUT library");
    await importLutFiles(page, [createPack()]);
    await page.getByText("300 LUTs added").waitFor();
  });

  await test.step("find and favorite two LUTs", async () => {
    await tapButtons(page, "Search LUTs");
    for (const [query, name] of [
      ["creme", "Crème"],
      ["SLATE", "Slate"],
    ]) {
      await page.getByRole("searchbox").fill(query);
      await page.getByLabel(`Favourite ${name}`).tap();
    }
    await tapButtons(page, "Back");
  });

  await test.step("compare them across the shoot, and apply one with Match brightness", async () => {
    await tapButtons(page, "Select", "Select all", "Compare looks");
    await expect(page.getByRole("button", { name: /^Apply .+ to 3 photos$/ })).toHaveCount(2);
    await tapButtons(page, "Apply Crème to 3 photos", "Back", "Apply settings");
    await page.getByRole("switch", { name: "Match brightness" }).tap();
    await tapButtons(page, "Apply to 3 photos", "Done");
  });

  await test.step("save a preset and export", async () => {
    await tapButtons(page, "118.jpg, edited", "Presets", "Save current settings");
    await page.getByLabel("Name").fill("Studio");
    await tapButtons(page, "Save", "Export");
    await page.getByRole("radio", { name: "All 3" }).tap();
    await tapButtons(page, "Export 3 photos");
    await page.getByText("3 photos exported").waitFor();
  });

  expect(await readStoredRecords(page, "presets")).toMatchObject([
    { name: "Studio", lutName: "Crème" },
  ]);
  const savedFiles = await listSavedFiles(page);
  expect(savedFiles).toHaveLength(3);
  for (const file of savedFiles) {
    const color = getPixel(decodePixels(await readSavedFile(page, file)));
    [118, 118, 59].forEach((expected, channel) =>
      expect(Math.abs(color[channel] - expected)).toBeLessThanOrEqual(2),
    );
  }
});
