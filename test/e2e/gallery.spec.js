import {
  createJpegFile,
  dragTouch,
  expect,
  getButton,
  holdTouch,
  openApp,
  patchStoredRecords,
  pressBackButton,
  readStoredRecords,
  restartApp,
  sendShare,
  setSlider,
  tapButtons,
  test,
} from "./helpers";

test("a gallery of 500 photos mounts only the tiles near the screen", async ({ page }) => {
  await openApp(page, { photos: 500 });
  await expect(getButton(page, "Sample_0009.jpg").locator("img")).toBeVisible();

  expect(await page.getByRole("button", { name: "Sample_" }).count()).toBeLessThan(40);
});

test("settings are applied to all of 500 photos", async ({ page }) => {
  await openApp(page, { photos: 500 });
  await page.getByText("500 of 500").waitFor();
  await patchStoredRecords(page, "editSettings", { 499: { rolloff: 60 } });

  await tapButtons(page, "Select", "Select all", "Apply settings", "Apply to 500 photos");

  await expect(page.getByText("Applied to 500 photos")).toBeVisible();
  const records = await readStoredRecords(page, "editSettings");
  expect(records.filter(({ rolloff }) => rolloff === 60)).toHaveLength(500);
});

test("a long press starts selection with that photo", async ({ page }) => {
  await openApp(page, { photos: 2 });

  await holdTouch(page, getButton(page, "Sample_0002.jpg"));

  await expect(page.getByText("1 selected")).toBeVisible();
});

test("the back button closes a sheet before it leaves selection", async ({ page }) => {
  await openApp(page, { photos: 2, os: "android" });
  await tapButtons(page, "Select", "Select all", "Remove");
  await page.getByRole("dialog").waitFor();

  await pressBackButton(page);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("2 selected")).toBeVisible();
});

test("dragging a sheet's title down closes it", async ({ page }) => {
  await openApp(page, { os: "android" });
  await getButton(page, "Add photos").tap();
  const heading = page.getByRole("heading", { name: "Add photos from" });
  // Waits until the new sheet accepts touches.
  await heading.tap({ trial: true });

  await dragTouch(page, heading, { deltaY: 180 });

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("photos shared to the running app appear in the gallery", async ({ page }) => {
  await openApp(page);

  await sendShare(page, [createJpegFile({ name: "shared.jpg" })]);

  await expect(getButton(page, "shared.jpg")).toBeVisible();
});

test("export defaults survive a restart", async ({ page }) => {
  await openApp(page);
  await getButton(page, "Settings").tap();
  await page.getByRole("radio", { name: "HEIC" }).tap();
  await setSlider(page, "Quality", 70);
  await page.getByText("70", { exact: true }).waitFor();

  await restartApp(page);
  await getButton(page, "Settings").tap();

  await expect(page.getByRole("radio", { name: "HEIC" })).toBeChecked();
  await expect(page.getByRole("slider", { name: "Quality" })).toHaveAttribute(
    "aria-valuetext",
    "70",
  );
});
