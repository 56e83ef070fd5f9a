import { render, screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { getButton, pressButton } from "../../../test/helpers/controls";
import {
  exportAllPhotos,
  interceptEncodes,
  killAtEncode,
} from "../../../test/helpers/exportFixture";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import App from "../../App";
import { setAllSelected } from "../../operations/photos/selection";
import { CodedError } from "../../utils/CodedError";

/** Restarts the app, which opens the sheet of its stored job. Returns the new services. */
async function renderStoredJob({ device }) {
  const services = createFakeServices(device);
  render(<App services={services} />);
  await screen.findByLabelText("Export");
  return services;
}

let runtime;
beforeEach(async () => {
  runtime = await launchRuntime();
  await addPhotos(runtime, 3);
});

test("Edit options on a share offers the photos that have not been shared yet", async () => {
  interceptEncodes(runtime, (callIndex) => callIndex === 1 && Promise.reject(new Error("encoder")));
  await exportAllPhotos(runtime, { destination: "share" });
  await renderStoredJob(runtime);
  await pressButton("Edit options");
  expect(getButton("Export 3 photos")).toBeOnTheScreen();
});

describe("Edit options, after one photo of three failed", () => {
  beforeEach(async () => {
    interceptEncodes(runtime, (callIndex) => {
      if (callIndex === 1) throw new CodedError("ERR_JPEG_ENCODE");
    });
    await setAllSelected(runtime, true);
    await exportAllPhotos(runtime, { includeLocation: false });
    await renderStoredJob(runtime);
    await pressButton("Edit options");
  });

  test("offers to export only that photo", () => {
    expect(getButton("Export 1 photo")).toBeOnTheScreen();
  });

  test("leaves Include location off", () => {
    expect(screen.getByRole("switch", { name: "Include location" })).not.toBeChecked();
  });

  test("keeps the gallery's selection", () => {
    expect(screen.getByText("3 selected", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test("stopping an interrupted job still offers to share its finished photos", async () => {
  await killAtEncode(runtime, 1, () => exportAllPhotos(runtime, { destination: "share" }));
  const { platformFiles } = await renderStoredJob(runtime);
  await pressButton("Stop here");
  await pressButton("Share");
  expect(platformFiles.shareFiles).toHaveBeenCalledWith([expect.stringMatching(/\/1\.jpg$/)]);
});
