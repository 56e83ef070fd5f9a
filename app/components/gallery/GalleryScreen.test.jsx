import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { getButton, pressButton } from "../../../test/helpers/controls";
import { renderApp } from "../../../test/helpers/renderApp";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";

async function renderGallery() {
  const runtime = await launchRuntime();
  await addPhotos(runtime, 2);
  return renderApp(createFakeServices(runtime.device));
}

test("a double tap on Add photos opens one picker", async () => {
  const { photoPicker } = await renderApp();
  const button = getButton("Add photos");
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(photoPicker.pickFromLibrary).toHaveBeenCalledTimes(1);
});

test("where the picker removes locations, Add photos offers Files", async () => {
  const services = createFakeServices();
  services.photoPicker.stripsLocation = true;
  await renderApp(services);
  await pressButton("Add photos");
  await pressButton(/Files/);
  expect(services.photoPicker.pickFromFiles).toHaveBeenCalled();
});

test("the access message goes when the user returns with access granted", async () => {
  const services = createFakeServices();
  services.mediaLibrary.isAccessDenied.mockResolvedValueOnce(true);
  await renderApp(services);
  await screen.findByText("Photo access is off");
  await act(async () => services.system.setForeground(true));
  expect(screen.queryByText("Photo access is off")).toBeNull();
});

test("selection actions are disabled while nothing is selected", async () => {
  await renderGallery();
  await pressButton("Select");
  ["Apply settings", "Export", "Remove"].forEach((name) => expect(getButton(name)).toBeDisabled());
});

test("the back button leaves selection", async () => {
  const { system } = await renderGallery();
  await pressButton("Select");
  await act(async () => system.pressBackButton());
  expect(getButton("Add photos")).toBeOnTheScreen();
});

test("Remove says that the originals stay, and empties the gallery once confirmed", async () => {
  await renderGallery();
  for (const name of ["Select", "Select all", "Remove"]) await pressButton(name);
  expect(screen.getByText(/originals stay in your photo library/)).toBeOnTheScreen();
  await pressButton("Remove from session");
  expect(await screen.findByText("No photos yet")).toBeOnTheScreen();
});
