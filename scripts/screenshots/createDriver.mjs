import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import helpers from "../../test/e2e/helpers/index.js";

const SETTLE_INTERVAL_MS = 450;
const MAX_SETTLE_ATTEMPTS = 30;
const IMPORT_TIMEOUT_MS = 180_000;

/** Returns what a scenario uses: its `page`, the test helpers, and the steps that scenarios share. */
export function createDriver({ page, problems, photoPaths, textScale, outputDirectory }) {
  const launchApp = (parameters) => helpers.openApp(page, { textScale, ...parameters });
  const tapButtons = (...names) => helpers.tapButtons(page, ...names);
  const getTile = (index) => page.getByRole("button", { name: path.basename(photoPaths[index]) });

  /** Saves the screen once two successive frames are equal, that is, when its thumbnails are drawn. */
  async function captureState(stateName) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    let previous = Buffer.alloc(0);
    let current = await page.screenshot({ animations: "disabled" });
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS && !current.equals(previous); attempt++) {
      await page.waitForTimeout(SETTLE_INTERVAL_MS);
      [previous, current] = [current, await page.screenshot({ animations: "disabled" })];
    }
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(path.join(outputDirectory, `${stateName}.png`), current);
  }

  /** Launches the app and imports the first `maxCount` photos of PHOTO_DIRECTORY. */
  async function launchWithPhotos(maxCount, parameters) {
    const paths = photoPaths.slice(0, maxCount);
    await launchApp(parameters);
    await helpers.addPhotos(page, paths);
    await page
      .getByText(`${paths.length} of 500`, { exact: true })
      .waitFor({ timeout: IMPORT_TIMEOUT_MS });
  }

  return {
    ...helpers,
    page,
    problems,
    photoPaths,
    captureState,
    getTile,
    launchApp,
    launchWithPhotos,
    tapButtons,
  };
}
