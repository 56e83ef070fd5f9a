import {
  addPhotos,
  capturePixels,
  createCubeFile,
  createJpegFile,
  expect,
  getButton,
  getPixel,
  importLutDirectory,
  importLutFiles,
  openApp,
  test,
} from "../e2e/helpers";
import { getLutRows, openLibrary } from "../e2e/helpers/library";

test("check 1: a fresh install lists only the starter LUT, marked built-in, without Delete", async ({
  page,
}) => {
  await openLibrary(page);

  await expect(getLutRows(page)).toHaveText([/Daylight Print.*Built-in/]);
  await getLutRows(page).tap();
  await expect(getButton(page, "Rename")).toBeVisible();
  await expect(page.getByRole("button", { name: "Delete" })).toHaveCount(0);
});

test("check 2: a 33-point 3D file appears as 3D, size 33, with its thumbnail rendered", async ({
  page,
}) => {
  const mapColor = ([red, green, blue]) => [blue, green, red];
  await openApp(page);
  await addPhotos(page, [createJpegFile({ color: [200, 100, 40] })]);
  await page.getByText("1 of 500").waitFor();
  await getButton(page, "LUT library").tap();

  await importLutFiles(page, [createCubeFile({ name: "Swap.cube", size: 33, mapColor })]);

  const row = getLutRows(page, "Swap");
  await expect(row).toContainText("3D · 33-point");
  await expect
    .poll(async () => getPixel(await capturePixels(row.locator("img"))).slice(0, 3))
    .toEqual([40, 100, 200].map((value) => expect.closeTo(value, -1)));
});

test("check 3: a folder with two .cube files and a .txt adds two and shows 1 skipped", async ({
  page,
}) => {
  const files = [
    createCubeFile({ name: "Warm.cube" }),
    createCubeFile({ name: "Extras/Cool.CUBE" }),
    { name: "Read me.txt", buffer: Buffer.from("Thank you") },
  ];
  await openLibrary(page);

  await importLutDirectory(page, { name: "Film", files });

  await expect(page.getByText("2 LUTs added")).toBeVisible();
  await expect(page.getByText("1 skipped")).toBeVisible();
  await getButton(page, "Done").tap();
  await expect(getLutRows(page)).toHaveCount(3);
});

test("check 4: a file with missing data lines is rejected with its reason and adds nothing", async ({
  page,
}) => {
  const buffer = Buffer.from(`LUT_3D_SIZE 33\n${"0 0 0\n".repeat(35900)}`);
  await openLibrary(page);

  await importLutFiles(page, [{ name: "Short.cube", buffer }]);

  await expect(page.getByText("expected 35937 entries, found 35900")).toBeVisible();
  await getButton(page, "Done").tap();
  await expect(getLutRows(page)).toHaveText([/Daylight Print/]);
});
