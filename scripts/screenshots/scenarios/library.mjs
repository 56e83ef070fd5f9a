import { createZipFile, getLutRows } from "../../../test/e2e/helpers/library.js";
import { createCubeFile } from "../../../test/e2e/helpers/testFiles.js";

const LONG_NAME = "Late Summer Wedding on the Amalfi Coast with Warm Skin Tones 电影质感 final v12";

/** The exponent that each look applies to red, green and blue. */
const EXPONENTS_BY_NAME = {
  Amber: [0.8, 0.95, 1.25],
  "Café Crème": [0.72, 0.8, 0.92],
  Evergreen: [1.2, 0.95, 1.15],
  Harbour: [1.3, 1, 0.8],
};

function createLookFile(name, exponents, { isLog = false } = {}) {
  const expandContrast = (value) => (isLog ? 1 / (1 + Math.exp(-9 * (value - 0.44))) : value);
  const mapColor = (color) =>
    color.map((value, channel) => expandContrast(value) ** exponents[channel]);
  return createCubeFile({ name: `${name}.cube`, size: 17, mapColor });
}

function createPackFile() {
  const looks = ["Rec709", "Sony S-Log3", "V-Log"].flatMap((directory, index) =>
    Object.entries(EXPONENTS_BY_NAME).map(([name, exponents]) =>
      createLookFile(`${directory}/${name}`, exponents, { isLog: index > 0 }),
    ),
  );
  return createZipFile("Coastal Film.zip", [
    ...looks,
    { name: "Guide.pdf", buffer: Buffer.from("%PDF") },
  ]);
}

const INVALID_FILES = [
  { name: "Teal Night.cube", buffer: Buffer.from(`LUT_3D_SIZE 33\n${"0 0 0\n".repeat(35900)}`) },
  { name: "Herbst.cube", buffer: Buffer.from("LUT_3D_SIZE 33\n0,0125 0,0107 0,0131\n") },
  { name: "Wedding Pack.zip", buffer: Buffer.from("PK") },
];

async function importPack({ page, importLutFiles, tapButtons }) {
  await tapButtons("LUT library");
  await importLutFiles(page, [
    createPackFile(),
    createLookFile(LONG_NAME, EXPONENTS_BY_NAME.Amber),
  ]);
  await page.getByText("13 LUTs added").waitFor();
}

function selectOption(page, name) {
  return page.getByRole("radio", { name, exact: true }).tap();
}

export default {
  async libraryImport({
    page,
    launchApp,
    captureState,
    tapButtons,
    importLutFiles,
    suspendCalls,
    resumeCalls,
  }) {
    await launchApp();
    await tapButtons("LUT library");
    await page.getByTestId("thumbnail").waitFor();
    await captureState("library-starter-only-no-photo");
    await importLutFiles(page, INVALID_FILES);
    await page.getByText("No LUTs added").waitFor();
    await captureState("library-import-failures");
    await tapButtons("Done");
    await suspendCalls(page, "fileSystem.openWriter", { skipCount: 4 });
    await importLutFiles(page, [createPackFile()]);
    await page.getByText("Adding 5 of 12").waitFor();
    await captureState("library-importing");
    await resumeCalls(page, "fileSystem.openWriter");
    await page.getByText("12 LUTs added").waitFor();
    await captureState("library-import-log-luts");
  },

  async libraryBrowsing(driver) {
    const { page, launchWithPhotos, captureState, tapButtons } = driver;
    await launchWithPhotos(1);
    await importPack(driver);
    await tapButtons("Not now");
    await selectOption(page, "Favourites");
    await captureState("library-no-favourites");
    await selectOption(page, "All");
    await tapButtons("Favourite Amber");
    await captureState("library-list-long-name");
    await selectOption(page, "Coastal Film");
    await tapButtons("Show as grid");
    await captureState("library-grid");
    await tapButtons("Options for Coastal Film");
    await captureState("library-pack-options");
    await tapButtons("Delete pack…");
    await captureState("library-delete-pack");
    await tapButtons("Cancel", "Show as list", "Search LUTs");
    await page.getByRole("searchbox").fill("portra");
    await captureState("library-no-matches");
    await page.getByRole("searchbox").fill("cafe");
    await captureState("library-search");
  },

  async libraryDetails(driver) {
    const { page, launchWithPhotos, captureState, tapButtons } = driver;
    await launchWithPhotos(1);
    await importPack(driver);
    await tapButtons("Adapt for photos", "Show as grid");
    await selectOption(page, "Coastal Film");
    await getLutRows(page, "Amber (2)").tap();
    await page.getByText("8 LUTs adapted").waitFor({ state: "detached" });
    await captureState("library-details");
    await tapButtons("Made for S-Log3");
    await captureState("library-input-space");
    await page.getByRole("radio", { name: "S-Log3" }).tap();
    await tapButtons("Rename");
    await page.getByRole("textbox").fill("Harbour");
    await tapButtons("Save");
    await captureState("library-rename");
  },

  async libraryInEditor(driver) {
    const { page, launchWithPhotos, captureState, tapButtons, getTile } = driver;
    await launchWithPhotos(1);
    await importPack(driver);
    await tapButtons("Not now", "Back");
    await getTile(0).tap();
    await tapButtons("Show all LUTs");
    await captureState("editor-grid-filters");
    await selectOption(page, "Favourites");
    await captureState("editor-grid-no-favourites");
    await tapButtons("Search LUTs");
    await page.getByRole("searchbox").fill("sony");
    await captureState("editor-grid-search");
    await selectOption(page, "Café Crème (2)");
    await tapButtons("Close LUT grid", "Favourite Café Crème (2)");
    await page.getByRole("switch", { name: "Adapt for photos" }).tap();
    await captureState("editor-log-lut-and-filtered-strip");
    await tapButtons("Show all LUTs", "LUT library");
    await getLutRows(page).tap();
    await captureState("library-details-from-editor");
    await tapButtons("Delete");
    await captureState("library-delete-in-use");
    await tapButtons("Delete LUT");
    await captureState("library-deleted-notice");
  },

  async libraryFull({ launchWithPhotos, captureState, tapButtons }) {
    await launchWithPhotos(1, { luts: 300 });
    await tapButtons("LUT library");
    await captureState("library-300-luts");
  },
};
