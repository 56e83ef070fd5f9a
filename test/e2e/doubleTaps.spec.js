import { expect, getButton, openApp, tapButtons, tapTouch, test } from "./helpers";

/** Taps the buttons in `names` in order, and the last one twice. */
async function tapLastButtonTwice(page, names) {
  await openApp(page, { photos: 2 });
  await tapButtons(page, ...names.slice(0, -1));
  await tapTouch(page, getButton(page, names.at(-1)), { tapCount: 2 });
}

test("a double tap on Remove leaves its question open", async ({ page }) => {
  await tapLastButtonTwice(page, ["Select", "Select all", "Remove"]);

  await expect(getButton(page, "Cancel")).toBeInViewport({ ratio: 1 });
});

test("a double tap on a sheet's button presses nothing behind the sheet", async ({ page }) => {
  await tapLastButtonTwice(page, ["Sample_0001.jpg", "Export", "Export 1 photo", "Done"]);

  await expect(page.getByRole("tab", { name: "Look", selected: true })).toBeVisible();
});

test("a double tap on Back leaves one screen", async ({ page }) => {
  await tapLastButtonTwice(page, ["Sample_0001.jpg", "Import LUTs", "Back"]);

  await expect(page.getByText("1 of 2")).toBeVisible();
});

test("a double tap on Select selects nothing", async ({ page }) => {
  await tapLastButtonTwice(page, ["Select"]);

  await expect(page.getByText("Select photos")).toBeVisible();
});
