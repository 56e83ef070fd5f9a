import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { pressButton, pressControl } from "../../../test/helpers/controls";
import {
  createCubeContents,
  getImportedLuts,
  importDirectory,
  importFiles,
} from "../../../test/helpers/lutFixture";
import { renderApp } from "../../../test/helpers/renderApp";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { saveEditValues } from "../../operations/edits/saveEditValues";

// Thumbnails are rendered in software here, and these tests do not look at them.
jest.mock("../common/Thumbnail", () => () => null);

let device;
let services;

function getListedNames() {
  const rows = screen.queryAllByLabelText(/, [13]D · /);
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]).sort();
}

async function renameWarmLut(name) {
  await pressButton(/^Warm,/);
  await pressButton("Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressButton("Save");
}

beforeEach(async () => {
  const runtime = await launchRuntime();
  const [photo] = await addPhotos(runtime, 1);
  await importFiles(runtime, createCubeContents(["Warm.cube"]));
  await importDirectory(runtime, "Film", createCubeContents(["Café.cube", "V-Log/Dusk.cube"]));
  await saveEditValues(runtime, { [photo.settingsId]: { lutId: getImportedLuts(runtime)[0].id } });
  device = runtime.device;
  services = await renderApp(createFakeServices(device));
  await pressButton("LUT library");
});

test("a new name appears in the list", async () => {
  await renameWarmLut("  Amber ");
  expect(getListedNames()).toEqual(["Amber", "Café", "Daylight Print", "Dusk"]);
});

test("a name in use is refused beside the field, which keeps its text", async () => {
  await renameWarmLut("dusk");
  expect(screen.getByText("That name is already in use.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("dusk")).toBeOnTheScreen();
});

test("Delete says how many photos use the LUT", async () => {
  await pressButton(/^Warm,/);
  await pressButton("Delete");
  expect(screen.getByText(/1 photo uses it/)).toBeOnTheScreen();
});

test.each([
  ["Film", ["Café", "Dusk"]],
  ["Recent", ["Warm"]],
])("the filter %s lists %j", async (filterName, expected) => {
  await pressControl("radio", filterName);
  expect(getListedNames()).toEqual(expected);
});

test("a starred LUT is listed under Favourites", async () => {
  await pressButton("Favourite Dusk");
  await pressControl("radio", "Favourites");
  expect(getListedNames()).toEqual(["Dusk"]);
});

test("search covers the whole library whatever the filter", async () => {
  await pressControl("radio", "Recent");
  await pressButton("Search LUTs");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Search LUTs"), "CAFE"));
  expect(getListedNames()).toEqual(["Café"]);
});

test("deleting the filtered pack returns to the remaining LUTs", async () => {
  await pressControl("radio", "Film");
  await pressButton("Options for Film");
  await pressButton("Delete pack…");
  await pressButton("Delete pack");
  expect(getListedNames()).toEqual(["Daylight Print", "Warm"]);
});

test("an input space chosen by hand is applied and stored", async () => {
  await pressButton(/^Warm,/);
  await pressButton(/^Made for/);
  await pressControl("radio", "LogC3");
  expect(getImportedLuts(await launchRuntime(device))[0].inputSpace).toBe("logc3");
});

test("a pack's switch adapts only its log LUTs", async () => {
  await pressButton("Options for Film");
  await pressControl("switch", "Adapt for photos");
  const luts = getImportedLuts(await launchRuntime(device));
  expect(luts.map((lut) => lut.inputSpace)).toEqual(["srgb", "srgb", "v-log"]);
});

test("a picker failure is explained", async () => {
  services.lutPicker.pickFiles.mockRejectedValue(new Error("not downloaded"));
  await pressButton("Import files");
  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});
