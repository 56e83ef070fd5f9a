import {
  createCubeFile,
  expect,
  getButton,
  importLutFiles,
  readStoredRecords,
  test,
} from "./helpers";
import { createZipFile, getLutRows, openLibrary } from "./helpers/library";

test("a nested archive becomes a pack whose log LUTs are adapted in one tap", async ({ page }) => {
  const innerArchives = ["Rec709", "S-Log3"].map((name) =>
    createZipFile(`${name}.zip`, [createCubeFile({ name: "Warm.cube" })]),
  );
  await openLibrary(page, { os: "android" });

  await importLutFiles(page, [createZipFile("Film.zip", innerArchives)]);
  await getButton(page, "Adapt for photos").tap();

  await expect(getLutRows(page, "Warm (2)")).toHaveAccessibleName(/made for S-Log3, adapted/);
  expect((await readStoredRecords(page, "luts")).slice(1)).toMatchObject([
    { packName: "Film", subdirectory: "Rec709", inputSpace: "srgb" },
    { packName: "Film", subdirectory: "S-Log3", inputSpace: "s-log3" },
  ]);
});

for (const layout of ["list", "grid"]) {
  test(`300 LUTs scroll to the end of the ${layout} with few of them mounted`, async ({ page }) => {
    await openLibrary(page, { luts: 300 });
    if (layout === "grid") await getButton(page, "Show as grid").tap();

    await expect(async () => {
      await page.getByTestId("library-list").evaluate((list) => {
        list.scrollTop += 2000;
      });
      await expect(getLutRows(page, "Silver Mono 50")).toBeInViewport({ timeout: 50 });
    }).toPass({ intervals: [0] });

    expect(await getLutRows(page).count()).toBeLessThan(60);
  });
}
