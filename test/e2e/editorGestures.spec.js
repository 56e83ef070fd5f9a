import {
  captureMiddleRow,
  expectPreviewColor,
  getCompareButton,
  getPreviewBox,
  openEditor,
  selectStarterLut,
} from "./editorHelpers";
import {
  createPngFile,
  dragTouch,
  expect,
  getPixel,
  holdTouch,
  pinchTouch,
  tapTouch,
  test,
} from "./helpers";

const createGray = (level) => [level, level, level];
const getBandColor = (bandIndex) => createGray(20 + 30 * bandIndex);
/** Eight vertical bands, by which a test tells the visible part of the photo. */
const BANDS = createPngFile({
  name: "bands.png",
  width: 128,
  height: 128,
  color: (x) => getBandColor(x >> 4),
});
const PLAIN = createPngFile({ name: "plain.png", color: createGray(200) });

async function getPreviewPoint(page, fraction) {
  const { x, y, width, height } = await getPreviewBox(page).boundingBox();
  return { x: x + width * fraction, y: y + height / 2 };
}

async function doubleTap(page, fraction) {
  await tapTouch(page, await getPreviewPoint(page, fraction), { tapCount: 2 });
}

async function pinchToLimit(page, target) {
  await pinchTouch(page, target, { startDistance: 30, scale: 9, stepCount: 20 });
  await pinchTouch(page, target, { startDistance: 30, scale: 9, stepCount: 20 });
  await expect(page.getByText("8.0×")).toBeVisible();
}

test("holding the square button shows the original until release", async ({ page }) => {
  await openEditor(page, [PLAIN]);
  await selectStarterLut(page);
  await expectPreviewColor(page).not.toEqual(createGray(200));

  const releaseTouch = await holdTouch(page, getCompareButton(page));
  await expectPreviewColor(page).toEqual(createGray(200));
  await releaseTouch();
  await expectPreviewColor(page).not.toEqual(createGray(200));
});

test("a double tap zooms 2× at its point, and another resets", async ({ page }) => {
  await openEditor(page, [BANDS]);
  await doubleTap(page, 0.2);
  await expect(page.getByText("2.0×")).toBeVisible();
  await expectPreviewColor(page, 0.95).toEqual(getBandColor(4));
  await expectPreviewColor(page, 0.2).toEqual(getBandColor(1));

  await doubleTap(page, 0.6);
  await expectPreviewColor(page, 0.95).toEqual(getBandColor(7));
});

test("a pinch zooms around the fingers, up to 8×", async ({ page }) => {
  await openEditor(page, [BANDS]);
  await pinchToLimit(page, await getPreviewPoint(page, 0.44));
  await expectPreviewColor(page, 0.15).toEqual(getBandColor(3));
  await expectPreviewColor(page, 0.75).toEqual(getBandColor(3));
});

test("a drag pans a zoomed photo to its edge, and not to the next photo", async ({ page }) => {
  await openEditor(page, [BANDS, PLAIN]);
  await doubleTap(page, 0.5);
  await expectPreviewColor(page, 0.99).toEqual(getBandColor(5));

  await dragTouch(page, await getPreviewPoint(page, 0.9), { deltaX: -330 });
  await expectPreviewColor(page, 0.1).toEqual(getBandColor(4));
  await expectPreviewColor(page, 0.99).toEqual(getBandColor(7));
  await expect(page.getByText("1 of 2")).toBeVisible();
});

test("swipes go to the next photo and back", async ({ page }) => {
  await openEditor(page, [BANDS, PLAIN]);
  await dragTouch(page, getPreviewBox(page), { deltaX: -180 });
  await expect(page.getByText("2 of 2")).toBeVisible();
  await expectPreviewColor(page, 0.01).toEqual(createGray(200));

  await dragTouch(page, getPreviewBox(page), { deltaX: 180 });
  await expectPreviewColor(page, 0.05).toEqual(getBandColor(0));
});

test("a drag from the screen's edge is left to the system", async ({ page }) => {
  await openEditor(page, [BANDS, PLAIN]);
  await dragTouch(page, await getPreviewPoint(page, 0.98), { deltaX: -300 });
  await doubleTap(page, 0.5);
  await expectPreviewColor(page, 0.9).toEqual(getBandColor(5));
});

test.describe("on a 2× screen", () => {
  test.use({ deviceScaleFactor: 2 });

  test("one-pixel lines of a 12 MP photo are distinct at 8×", async ({ page }) => {
    const color = (x) => createGray(x % 2 === 0 ? 0 : 255);
    await openEditor(page, [createPngFile({ width: 4000, height: 3000, color })]);
    await pinchToLimit(page, getPreviewBox(page));

    async function countLines() {
      const row = await captureMiddleRow(page);
      const areLight = Array.from({ length: row.width }, (_, x) => getPixel(row, x, 0)[0] > 127);
      return areLight.filter((isLight, x) => isLight && !areLight[x + 1]).length;
    }
    // An eighth of the photo is visible: 500 columns, of which every second is white.
    await expect.poll(async () => Math.abs((await countLines()) - 250)).toBeLessThanOrEqual(1);
  });
});
