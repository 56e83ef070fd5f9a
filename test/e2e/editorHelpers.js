const { addPhotos, decodePixels, expect, getPixel, openApp } = require("./helpers");

const getPreviewBox = (page) => page.getByTestId("preview-box");
const getCompareButton = (page) => page.getByRole("switch", { name: "Show original" });

/** Adds `files` to an empty gallery and opens the first in the editor. */
async function openEditor(page, files, parameters) {
  await openApp(page, parameters);
  await addPhotos(page, files);
  await page.getByRole("button", { name: files.at(-1).name }).waitFor();
  await page.getByRole("button", { name: files[0].name }).tap();
  await expect(page.getByRole("img", { name: "Edited photo" })).toHaveAttribute(
    "aria-busy",
    "false",
  );
}

/** Resolves to one row of pixels through the middle of the preview. */
async function captureMiddleRow(page) {
  const { x, y, width, height } = await getPreviewBox(page).boundingBox();
  const clip = { x, y: Math.round(y + height / 2), width, height: 1 };
  return decodePixels(await page.screenshot({ clip }));
}

/** Resolves to [r, g, b] in the preview's middle row, at `fraction` of its width. */
async function readPreviewColor(page, fraction = 0.5) {
  const row = await captureMiddleRow(page);
  return getPixel(row, row.width * fraction, 0);
}

const expectPreviewColor = (page, fraction) => expect.poll(() => readPreviewColor(page, fraction));
const selectStarterLut = (page) => page.getByRole("radio", { name: "Daylight Print" }).tap();

module.exports = {
  captureMiddleRow,
  expectPreviewColor,
  getCompareButton,
  getPreviewBox,
  openEditor,
  readPreviewColor,
  selectStarterLut,
};
