import Ionicons from "@expo/vector-icons/Ionicons";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { renderApp } from "../../../test/helpers/renderApp";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import App from "../../App";

async function createServicesWithPhoto() {
  const runtime = await launchRuntime();
  await addPhotos(runtime, 1);
  return createFakeServices(runtime.device);
}

test("the splash screen stays while stored data is loading", async () => {
  const services = createFakeServices();
  services.storage.getItem = () => new Promise(() => {});
  render(<App services={services} />);
  await screen.findByLabelText("Loading photos");
  expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
});

test("the splash screen stays while the icon font is loading", async () => {
  const services = createFakeServices();
  const deleteEntry = jest.spyOn(services.fileSystem, "deleteEntry");
  jest.spyOn(Ionicons, "loadFont").mockReturnValueOnce(new Promise(() => {}));
  render(<App services={services} />);
  // Deleting earlier exports is the last step of loading the stored data.
  await waitFor(() => expect(deleteEntry).toHaveBeenCalledWith(expect.stringMatching(/exports$/)));
  await act(async () => {});
  expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
});

test("after a failed read, Try again opens the stored photos", async () => {
  const services = await createServicesWithPhoto();
  const getItem = jest.spyOn(services.storage, "getItem").mockRejectedValue(new Error("locked"));
  render(<App services={services} />);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  getItem.mockRestore();
  fireEvent.press(retryButton);
  expect(await screen.findByText("1 of 500")).toBeOnTheScreen();
});

test("after a render error, Restart returns to the gallery with its photos", async () => {
  const services = await renderApp(await createServicesWithPhoto());
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  services.system.appVersion = { isInvalidChild: true };
  fireEvent.press(screen.getByRole("button", { name: "Settings" }));
  fireEvent.press(await screen.findByRole("button", { name: "Restart" }));
  expect(await screen.findByText("1 of 500")).toBeOnTheScreen();
  logError.mockRestore();
});

describe("when Android recreates the activity", () => {
  const pressButton = (name) =>
    act(async () => void fireEvent.press(screen.getByRole("button", { name })));

  function remountApp(services) {
    screen.unmount();
    render(<App services={services} />);
  }

  test("a running export continues, and is not offered for resuming", async () => {
    const services = await renderApp(await createServicesWithPhoto());
    services.mediaLibrary.savePhoto = () => new Promise(() => {});
    for (const name of ["Select", "Select all", "Export", "Export 1 photo"])
      await pressButton(name);
    remountApp(services);
    expect(await screen.findByText("Exporting")).toBeOnTheScreen();
  });

  test("a picker that never answers does not block Add photos", async () => {
    const services = await renderApp();
    services.photoPicker.pickFromLibrary.mockReturnValue(new Promise(() => {}));
    await pressButton("Add photos");
    remountApp(services);
    expect(await screen.findByRole("button", { name: "Add photos" })).toBeOnTheScreen();
  });
});
