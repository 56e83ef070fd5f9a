import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { pressButton } from "../../../test/helpers/controls";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { RuntimeContext } from "../../context/RuntimeContext";
import { savePreset } from "../../operations/presets/presetCommands";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { STARTER_LUT } from "../../utils/session/starterLut";
import PresetsSheet from "./PresetsSheet";

let runtime;
beforeEach(async () => {
  runtime = await launchRuntime();
  const [photo] = await addPhotos(runtime, 1);
  await savePreset(runtime, "Evening", { ...NEUTRAL_VALUES, lutId: STARTER_LUT.id });
  render(
    <RuntimeContext value={runtime}>
      <PresetsSheet photo={photo} settings={{ ...NEUTRAL_VALUES, tint: 5 }} onClose={() => {}} />
    </RuntimeContext>,
  );
  await screen.findByTestId("thumbnail");
});

const getPresetNames = () => runtime.database.presets.getAll().map((preset) => preset.name);

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressButton("Save");
}

test("a preset can be renamed", async () => {
  for (const name of ["More for Evening", "Rename"]) await pressButton(name);
  await submitName("Dusk");
  expect(getPresetNames()).toEqual(["Dusk"]);
});

test("a preset can be deleted", async () => {
  for (const name of ["More for Evening", "Delete", "Delete preset"]) await pressButton(name);
  expect(screen.getByText("No presets yet")).toBeOnTheScreen();
});

test("a new preset cannot take an existing name", async () => {
  await pressButton("Save current settings");
  await submitName("evening");
  expect(screen.getByText("That name is already in use.")).toBeOnTheScreen();
});

test("a preset whose LUT was deleted says so", async () => {
  await act(() => runtime.database.luts.removeWithFiles([STARTER_LUT.id]));
  expect(screen.getByText("Its LUT, “Daylight Print”, was deleted")).toBeOnTheScreen();
  screen.unmount();
});
