import {
  createCubeFile,
  expect,
  getButton,
  importLutFiles,
  openApp,
  readStoredRecords,
  test,
} from "./helpers";
import { getLutRows } from "./helpers/library";

const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

async function openLutGrid(page, lutCount) {
  await openApp(page, { photos: 1, luts: lutCount });
  await page.getByRole("button", { name: "Sample_0001.jpg" }).tap();
  await getButton(page, "Show all LUTs").tap();
}

test("the strip follows the filter chosen in the grid", async ({ page }) => {
  await openLutGrid(page, 12);
  await getButton(page, "Search LUTs").tap();
  await page.getByRole("searchbox").fill("nordic 2");
  await getRadio(page, "Nordic Blue 2").tap();
  await getButton(page, "Cancel search").tap();

  await getRadio(page, "Recent").tap();
  await getButton(page, "Close LUT grid").tap();

  await expect(page.getByRole("radio")).toHaveText([/None/, /Nordic Blue 2/]);
});

test("a LUT applied from the library is selected and in view in the strip", async ({ page }) => {
  await openLutGrid(page, 30);
  await getButton(page, "LUT library").tap();
  await getButton(page, "Search LUTs").tap();
  await page.getByRole("searchbox").fill("teal 4");

  await getLutRows(page, "Teal Cinema 4").tap();
  await getButton(page, "Apply").tap();
  await getButton(page, "Close LUT grid").tap();

  await expect(page.getByRole("radio", { name: "Teal Cinema 4", checked: true })).toBeInViewport();
});

test("the Look panel adapts a log LUT", async ({ page }) => {
  await openApp(page, { photos: 1 });
  await page.getByRole("button", { name: "Sample_0001.jpg" }).tap();
  await getButton(page, "Import LUTs").tap();
  await importLutFiles(page, [createCubeFile({ name: "Warm V-Log.cube" })]);
  await getButton(page, "Not now").tap();
  await getButton(page, "Back").tap();
  await getRadio(page, "Warm V-Log").tap();

  await page.getByRole("switch", { name: "Adapt for photos" }).tap();

  await expect
    .poll(async () => (await readStoredRecords(page, "luts"))[1].inputSpace)
    .toBe("v-log");
});
