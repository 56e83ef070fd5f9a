import { getPreviewBox, openEditor, selectStarterLut } from "./editorHelpers";
import { createPngFile, dragTouch, expect, getButton, test } from "./helpers";

const PHOTOS = [
  createPngFile({ name: "portrait.png", width: 64, height: 96 }),
  createPngFile({ name: "landscape.png", width: 96, height: 64 }),
  createPngFile({ name: "panorama.png", width: 480, height: 40 }),
];

test("the preview box keeps its frame for every photo, tab, notice and the grid", async ({
  page,
}) => {
  await openEditor(page, PHOTOS);
  const expectedFrame = await getPreviewBox(page).boundingBox();
  const controls = [
    page.getByRole("tab", { name: "Light" }),
    getButton(page, "Next photo"),
    page.getByRole("tab", { name: "Film" }),
    getButton(page, "Next photo"),
    getButton(page, "Copy settings"),
    getButton(page, "Show all LUTs"),
  ];
  for (const control of controls) {
    await control.tap();
    expect(await getPreviewBox(page).boundingBox()).toEqual(expectedFrame);
  }
});

test("the next photo keeps the tab and the strip's position", async ({ page }) => {
  await openEditor(page, PHOTOS, { luts: 4 });
  await page.getByRole("tab", { name: "Film" }).tap();
  const lastCard = getButton(page, "Import LUTs");
  await lastCard.scrollIntoViewIfNeeded();
  const expectedFrame = await lastCard.boundingBox();

  await getButton(page, "Next photo").tap();
  await expect(page.getByText("2 of 3")).toBeVisible();
  await expect(page.getByRole("tab", { selected: true })).toHaveText(/Film/);
  expect(await lastCard.boundingBox()).toEqual(expectedFrame);
});

test("a slider at its maximum can be grabbed just beyond its thumb", async ({ page }) => {
  await openEditor(page, PHOTOS);
  await selectStarterLut(page);
  const slider = page.getByRole("slider", { name: "Intensity" });
  const { x, y, width, height } = await slider.boundingBox();
  const margin = 4;

  await dragTouch(
    page,
    { x: x + width - margin, y: y + height / 2 },
    { deltaX: margin - width / 2 },
  );

  await expect(slider).toHaveAttribute("aria-valuetext", "50%");
});
