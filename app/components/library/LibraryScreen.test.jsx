import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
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

const pressControl = (name, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

function getListedNames() {
  const rows = screen.queryAllByLabelText(/, [13]D · /);
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]).sort();
}

async function renameWarmLut(name) {
  await pressControl(/^Warm,/);
  await pressControl("Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressControl("Save");
}

beforeEach(async () => {
  const runtime = await launchRuntime();
  const [photo] = await addPhotos(runtime, 1);
  await importFiles(runtime, createCubeContents(["Warm.cube"]));
  await importDirectory(runtime, "Film", createCubeContents(["Café.cube", "V-Log/Dusk.cube"]));
  await saveEditValues(runtime, { [photo.settingsId]: { lutId: getImportedLuts(runtime)[0].id } });
  device = runtime.device;
  services = await renderApp(createFakeServices(device));
  await pressControl("LUT library");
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
  await pressControl(/^Warm,/);
  await pressControl("Delete");
  expect(screen.getByText(/1 photo uses it/)).toBeOnTheScreen();
});

test.each([
  ["Film", ["Café", "Dusk"]],
  ["Recent", ["Warm"]],
])("the filter %s lists %j", async (filterName, expected) => {
  await pressControl(filterName, "radio");
  expect(getListedNames()).toEqual(expected);
});

test("a starred LUT is listed under Favourites", async () => {
  await pressControl("Favourite Dusk");
  await pressControl("Favourites", "radio");
  expect(getListedNames()).toEqual(["Dusk"]);
});

test("search covers the whole library whatever the filter", async () => {
  await pressControl("Recent", "radio");
  await pressControl("Search LUTs");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Search LUTs"), "CAFE"));
  expect(getListedNames()).toEqual(["Café"]);
});

test("deleting the filtered pack returns to the remaining LUTs", async () => {
  await pressControl("Film", "radio");
  await pressControl("Options for Film");
  await pressControl("Delete pack…");
  await pressControl("Delete pack");
  expect(getListedNames()).toEqual(["Daylight Print", "Warm"]);
});

test("an input space chosen by hand is applied and stored", async () => {
  await pressControl(/^Warm,/);
  await pressControl(/^Made for/);
  await pressControl("LogC3", "radio");
  expect(getImportedLuts(await launchRuntime(device))[0].inputSpace).toBe("logc3");
});

test("a pack's switch adapts only its log LUTs", async () => {
  await pressControl("Options for Film");
  await pressControl("Adapt for photos", "switch");
  const luts = getImportedLuts(await launchRuntime(device));
  expect(luts.map((lut) => lut.inputSpace)).toEqual(["srgb", "srgb", "v-log"]);
});

test("a picker failure is explained", async () => {
  services.lutPicker.pickFiles.mockRejectedValue(new Error("not downloaded"));
  await pressControl("Import files");
  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});
