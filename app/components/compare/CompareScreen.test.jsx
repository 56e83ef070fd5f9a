import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { pressButton, pressControl } from "../../../test/helpers/controls";
import { renderApp } from "../../../test/helpers/renderApp";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { setAllSelected } from "../../operations/photos/selection";
import { STARTER_LUT } from "../../utils/session/starterLut";

const PHOTO_COUNT = 8;

let device;
beforeEach(async () => {
  const runtime = await launchRuntime();
  ({ device } = runtime);
  await addPhotos(runtime, PHOTO_COUNT);
  await setAllSelected(runtime, true);
  await renderApp(createFakeServices(device));
  await pressButton("Compare looks");
});

function getStoredLutIds() {
  return JSON.parse(device.items.get("printlight.editSettings")).records.map(({ lutId }) => lutId);
}

test("tapping a column applies its LUT to the whole selection, not only to the rows shown", async () => {
  await pressButton("Apply Daylight Print to 8 photos");
  expect(getStoredLutIds()).toEqual(Array(PHOTO_COUNT).fill(STARTER_LUT.id));
});

test("Undo restores the selection, also after a second tap", async () => {
  await pressButton("Apply Daylight Print to 8 photos");
  await pressButton("Apply Daylight Print to 8 photos");
  await pressButton("Undo");
  expect(getStoredLutIds()).toEqual(Array(PHOTO_COUNT).fill(null));
});

test("with every column removed, the screen asks for LUTs", async () => {
  await pressControl("checkbox", "None");
  await pressControl("checkbox", "Daylight Print");
  expect(screen.getByText("Choose your looks")).toBeOnTheScreen();
});
