import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { RuntimeContext } from "../../context/RuntimeContext";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import Thumbnail from "./Thumbnail";

let runtime;
let photos;

function createElement(photo, changes) {
  return (
    <RuntimeContext value={runtime}>
      <Thumbnail photo={photo} values={{ ...NEUTRAL_VALUES, ...changes }} variant="card" />
    </RuntimeContext>
  );
}

const getImageUri = () => screen.UNSAFE_queryByType(Image)?.props.source.uri;
const failImageLoad = () => act(() => screen.UNSAFE_getByType(Image).props.onError());

beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 2);
  render(createElement(photos[0]));
  await screen.findByTestId("thumbnail");
});

test("the previous image stays until that of new values is ready", async () => {
  const previousUri = getImageUri();
  screen.rerender(createElement(photos[0], { tint: 5 }));
  expect(getImageUri()).toBe(previousUri);
  await waitFor(() => expect(getImageUri()).not.toBe(previousUri));
});

test("the image of another photo is never shown", async () => {
  screen.rerender(createElement(photos[1]));
  expect(getImageUri()).toBeUndefined();
  await screen.findByTestId("thumbnail");
});

test("a purged file is rendered again", async () => {
  runtime.device.files.delete(getImageUri());
  failImageLoad();
  await screen.findByTestId("thumbnail");
  expect(runtime.device.files.has(getImageUri())).toBe(true);
});

test("a file that fails to load twice shows the failure state", async () => {
  failImageLoad();
  await screen.findByTestId("thumbnail");
  failImageLoad();
  expect(await screen.findByTestId("thumbnail-failure")).toBeOnTheScreen();
});

test("a missing proxy shows the failure state", async () => {
  screen.rerender(createElement({ ...photos[1], proxyPath: "proxies/missing.jpg" }));
  expect(await screen.findByTestId("thumbnail-failure")).toBeOnTheScreen();
});

test("a thumbnail that could not be written is rendered on return to the app", async () => {
  const { fileSystem, system } = runtime.services;
  jest.spyOn(fileSystem, "writeBytes").mockRejectedValueOnce(new Error("Disk full"));
  screen.rerender(createElement(photos[1]));
  await screen.findByTestId("thumbnail-failure");
  await act(async () => system.setForeground(true));
  expect(await screen.findByTestId("thumbnail")).toBeOnTheScreen();
});
