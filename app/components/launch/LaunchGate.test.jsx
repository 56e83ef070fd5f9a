import { fireEvent, render, screen } from "@testing-library/react-native";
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
