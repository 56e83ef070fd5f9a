import {
  addPhotos,
  capturePixels,
  createJpegFile,
  expect,
  getButton,
  getCalls,
  getPixel,
  openApp,
  patchStoredRecords,
  readStoredRecords,
  test,
} from "../e2e/helpers";

function createPhotos(count) {
  const { buffer } = createJpegFile({ color: [70, 70, 70] });
  return Array.from({ length: count }, (_, index) => ({ name: `photo-${index}.jpg`, buffer }));
}

test("check 8: adding 20 photos to 490 adds 10 and says that 10 were not added", async ({
  page,
}) => {
  await openApp(page, { photos: 490 });

  await addPhotos(page, createPhotos(20));

  await expect(page.getByText("Limit is 500 photos; 10 not added")).toBeVisible();
  await expect(page.getByText("500 of 500")).toBeVisible();
});

test("check 9: applying only Look to 3 photos copies the LUT and intensity and keeps their Light", async ({
  page,
}) => {
  const look = { lutId: "daylight-print", intensity: 80 };
  const tiles = [1, 2, 3].map((index) => page.getByRole("button", { name: `photo-${index}.jpg` }));
  const readTileColor = async (tile) => getPixel(await capturePixels(tile.locator("img")));
  await openApp(page);
  await addPhotos(page, createPhotos(4));
  await page.getByText("4 of 500").waitFor();
  await patchStoredRecords(page, "editSettings", {
    0: { ...look, exposureEv: 2 },
    2: { exposureEv: -0.5 },
  });
  await getButton(page, "Select").tap();
  for (const tile of tiles) await tile.tap();
  const initialColors = [];
  for (const tile of tiles) initialColors.push(await readTileColor(tile));

  await getButton(page, "Apply settings").tap();
  await page.getByRole("radio", { name: "photo-0.jpg" }).tap();
  await page.getByRole("checkbox", { name: /^Light/ }).tap();
  await page.getByRole("checkbox", { name: /^Film/ }).tap();
  await getButton(page, "Apply to 3 photos").tap();

  await expect(page.getByText("Applied to 3 photos")).toBeVisible();
  expect((await readStoredRecords(page, "editSettings")).slice(1)).toMatchObject(
    [0, -0.5, 0].map((exposureEv) => ({ ...look, exposureEv })),
  );
  for (const [index, tile] of tiles.entries()) {
    await expect(tile.locator(`img[src*="${look.lutId}"]`)).toBeVisible();
    await expect(tile.locator("img")).toHaveCount(1);
    expect(await readTileColor(tile)).not.toEqual(initialColors[index]);
  }
});

test("check 12: with photo access denied, the gallery explains it and offers Open Settings", async ({
  page,
}) => {
  await openApp(page, { access: "denied" });

  await expect(page.getByText("Photo access is off")).toBeVisible();
  await getButton(page, "Open Settings").tap();

  await expect.poll(() => getCalls(page, "system.openSettings")).toHaveLength(1);
});
