import Slider from "@react-native-community/slider";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { getButton, pressButton, pressControl } from "../../../test/helpers/controls";
import { renderApp } from "../../../test/helpers/renderApp";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import EditorToolbar from "./EditorToolbar";
import PreviewCanvas from "./PreviewCanvas";

let services;

const emitSliderEvent = (name, value) =>
  act(async () => screen.UNSAFE_getByType(Slider).props[name](value));

async function openEditor() {
  fireEvent.press(await screen.findByRole("button", { name: /^1\.jpg/ }));
  const layout = { width: 8, height: 8 };
  fireEvent(await screen.findByTestId("preview-box"), "layout", { nativeEvent: { layout } });
}

beforeEach(async () => {
  const runtime = await launchRuntime();
  await addPhotos(runtime, 2);
  services = await renderApp(createFakeServices(runtime.device));
});

test("Try again recovers from a decode failure", async () => {
  jest
    .spyOn(services.photoCodec, "decodePhoto")
    .mockRejectedValueOnce({ code: "ERR_PHOTO_DECODE" });
  await openEditor();
  await screen.findByText("This photo can’t be opened");
  await pressButton("Try again");
  await screen.findByRole("img", { busy: false });
  expect(screen.queryByText("This photo can’t be opened")).toBeNull();
});

describe("with a photo open", () => {
  beforeEach(async () => {
    await openEditor();
    await screen.findByRole("img", { busy: false });
  });

  test("the canvas is sRGB", () => {
    expect(screen.UNSAFE_queryAllByProps({ colorSpace: "srgb" })).not.toHaveLength(0);
  });

  test("None disables intensity", () => {
    expect(screen.getByRole("adjustable", { name: "Intensity" })).toBeDisabled();
  });

  test("choosing a LUT marks the Look tab as edited", async () => {
    await pressControl("radio", "Daylight Print");
    expect(screen.getByRole("button", { name: "Look, edited" })).toBeOnTheScreen();
  });

  test("Paste is disabled until settings are copied", async () => {
    expect(getButton("Paste settings")).toBeDisabled();
    await pressButton("Copy settings");
    expect(getButton("Paste settings")).toBeEnabled();
  });

  test("Undo reverts a Reset", async () => {
    await pressControl("radio", "Daylight Print");
    await pressButton("Reset");
    expect(screen.getByRole("radio", { name: "None" })).toBeChecked();
    await pressButton("Undo");
    expect(screen.getByRole("radio", { name: "Daylight Print" })).toBeChecked();
  });

  test("an edit ends the view of the original", async () => {
    await pressControl("switch", "Show original");
    await pressControl("radio", "Daylight Print");
    expect(screen.getByRole("switch", { name: "Show original" })).not.toBeChecked();
  });

  test("the back button closes the LUT grid", async () => {
    await pressButton("Show all LUTs");
    await act(async () => services.system.pressBackButton());
    expect(getButton("Show all LUTs")).toBeOnTheScreen();
  });

  test("a drag renders neither the preview nor the toolbar again", async () => {
    await pressControl("radio", "Daylight Print");
    const previousProps = [PreviewCanvas, EditorToolbar].map(
      (type) => screen.UNSAFE_getByType(type).props,
    );
    await emitSliderEvent("onSlidingStart", 100);
    await emitSliderEvent("onValueChange", 60);
    expect(screen.UNSAFE_getByType(PreviewCanvas).props).toBe(previousProps[0]);
    expect(screen.UNSAFE_getByType(EditorToolbar).props).toBe(previousProps[1]);
  });

  test("a drag makes one storage write, on release", async () => {
    await pressControl("radio", "Daylight Print");
    const setItem = jest.spyOn(services.storage, "setItem");
    await emitSliderEvent("onSlidingStart", 100);
    await emitSliderEvent("onValueChange", 60);
    await emitSliderEvent("onSlidingComplete", 40);
    expect(setItem.mock.calls).toEqual([
      [expect.any(String), expect.stringContaining('"intensity":40')],
    ]);
  });
});
