import { screen } from "@testing-library/react-native";
import { saveEditValues } from "../app/operations/edits/saveEditValues";
import { createFakeServices } from "./fakes/createFakeServices";
import { exportAllPhotos } from "./helpers/exportFixture";
import { renderApp } from "./helpers/renderApp";
import { addPhotos, launchRuntime, listFileUris } from "./helpers/runtimeFixture";
import { trackSkiaObjects } from "./helpers/skiaInspection";

const VALUES = { lutId: "daylight-print", exposureEv: 0.5, halation: 50, softness: 50 };

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime();
  const [photo] = await addPhotos(runtime, 1);
  await saveEditValues(runtime, { [photo.settingsId]: VALUES });
});

afterEach(() => jest.restoreAllMocks());

test("a repeated export leaves no further Skia object", async () => {
  await exportAllPhotos(runtime);
  const listLiveObjects = trackSkiaObjects();
  await exportAllPhotos(runtime);
  expect(listLiveObjects()).toEqual([]);
});

test("an export leaves no temporary file", async () => {
  await exportAllPhotos(runtime);
  expect(listFileUris(runtime, "file:///cache/temporary/")).toEqual([]);
});

test("a relaunch fills the gallery without reading a proxy or a LUT", async () => {
  await renderApp(createFakeServices(runtime.device));
  await screen.findByTestId("thumbnail");
  screen.unmount();

  const services = createFakeServices(runtime.device);
  const spies = ["readBytes", "openReader"].map((name) => jest.spyOn(services.fileSystem, name));
  await renderApp(services);
  await screen.findByTestId("thumbnail");
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
