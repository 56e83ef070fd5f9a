import {
  expectPreviewColor,
  getCompareButton,
  getPreviewBox,
  openEditor,
  readPreviewColor,
  selectStarterLut,
} from "../e2e/editorHelpers";
import {
  capturePixels,
  createPngFile,
  expect,
  getMeanDifference,
  setSlider,
  test,
} from "../e2e/helpers";

const GRAY = [200, 200, 200];

test("check 5: the starter LUT at intensity 0 shows the original", async ({ page }) => {
  const color = (x, y) => (Math.abs(x - 48) < 12 ? GRAY : [x * 2, y * 4, 255 - x * 2]);
  await openEditor(page, [createPngFile({ color })]);
  await selectStarterLut(page);
  await expectPreviewColor(page).not.toEqual(GRAY);

  await setSlider(page, "Intensity", 0);
  await expectPreviewColor(page).toEqual(GRAY);
  const atZeroIntensity = await capturePixels(getPreviewBox(page));

  await page.getByRole("button", { name: "Reset", exact: true }).tap();
  await expect(page.getByText("No LUT")).toBeVisible();
  expect(getMeanDifference(atZeroIntensity, await capturePixels(getPreviewBox(page)))).toBe(0);
});

test("check 6: rolloff 100 leaves a black and a mid-shadow pixel identical", async ({ page }) => {
  const [black, shadow, white] = [
    [0, 0, 0],
    [70, 70, 70],
    [255, 255, 255],
  ];
  await openEditor(page, [createPngFile({ color: (x) => [black, shadow, white][x >> 5] })]);
  await expectPreviewColor(page, 0.85).toEqual(white);
  await expectPreviewColor(page, 0.5).toEqual(shadow);

  await page.getByRole("tab", { name: "Film" }).tap();
  await setSlider(page, "Rolloff", 100);

  await expectPreviewColor(page, 0.85).toEqual([240, 240, 240]);
  expect(await readPreviewColor(page, 0.15)).toEqual(black);
  expect(await readPreviewColor(page, 0.5)).toEqual(shadow);
});

test("check 7: the square button shows the original, then the edit again", async ({ page }) => {
  await openEditor(page, [createPngFile({ color: GRAY })]);
  await expectPreviewColor(page).toEqual(GRAY);
  await selectStarterLut(page);
  await expectPreviewColor(page).not.toEqual(GRAY);
  const editedColor = await readPreviewColor(page);

  await getCompareButton(page).tap();
  await expectPreviewColor(page).toEqual(GRAY);
  await expect(page.getByText("Original", { exact: true })).toBeVisible();

  await getCompareButton(page).tap();
  await expectPreviewColor(page).toEqual(editedColor);
});
