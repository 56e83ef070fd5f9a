import {
  exportAllPhotos,
  getSavedNames,
  interceptEncodes,
} from "../../../test/helpers/exportFixture";
import { decodeJpegPixels } from "../../../test/helpers/jpegCodec";
import { getPixel } from "../../../test/helpers/pixelImages";
import {
  addPhotos,
  createJpegBytes,
  createPickedFile,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { yieldToEventLoop } from "../../utils/async/yieldToEventLoop";
import { CodedError } from "../../utils/CodedError";
import { readPhotoTags } from "../../utils/photo/readPhotoTags";
import { STARTER_LUT } from "../../utils/session/starterLut";
import { saveEditValues } from "../edits/saveEditValues";
import { importPhotos } from "../photos/importPhotos";
import { getCurrentJob } from "./currentJob";
import { cancelExport, closeExport, retryFailedPhotos } from "./exportCommands";

let runtime;
let photos;
beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 3);
});

const getSavedColor = (index) =>
  getPixel(decodeJpegPixels(runtime.device.savedPhotos[index].bytes), 4, 4);
const editAllPhotos = (values) =>
  saveEditValues(runtime, Object.fromEntries(photos.map((photo) => [photo.settingsId, values])));

function failSecondEncode() {
  interceptEncodes(runtime, (callIndex) => {
    if (callIndex === 1) throw new CodedError("ERR_JPEG_ENCODE");
  });
}

describe("output", () => {
  test("each photo is saved in the app album under its source's name", async () => {
    await exportAllPhotos(runtime);
    expect(runtime.device.savedPhotos).toMatchObject(
      ["1.jpg", "2.jpg", "3.jpg"].map((name) => ({ name, albumName: "Printlight" })),
    );
  });

  test("edits are captured when the job starts", async () => {
    await editAllPhotos({ exposureEv: 1 });
    interceptEncodes(runtime, () => editAllPhotos({ exposureEv: -3 }));
    await exportAllPhotos(runtime);
    expect(getSavedColor(2)).toEqual([162, 162, 162]);
  });

  test("deleting a LUT does not change a running job", async () => {
    await editAllPhotos({ lutId: STARTER_LUT.id });
    interceptEncodes(runtime, async () => {
      await runtime.database.luts.removeWithFiles([STARTER_LUT.id]);
      await runtime.renderer.deleteLutTexture(STARTER_LUT.id);
    });
    await exportAllPhotos(runtime);
    expect(getSavedColor(0)).not.toEqual([118, 118, 118]);
    expect(getSavedColor(2)).toEqual(getSavedColor(0));
  });

  test.each([
    [true, 48],
    [false, undefined],
  ])("with includeLocation %s the latitude is %s", async (includeLocation, expected) => {
    const exif = {
      latitudeRef: "N",
      latitude: [48, 0, 0],
      longitudeRef: "E",
      longitude: [2, 0, 0],
    };
    await importPhotos(runtime, [createPickedFile(runtime, "gps.jpg", createJpegBytes({ exif }))]);
    await exportAllPhotos(runtime, { includeLocation });
    expect(readPhotoTags(runtime.device.savedPhotos[3].bytes).gps?.Latitude).toBe(expected);
  });

  test("a photo with damaged metadata is exported and named in the summary", async () => {
    const bytes = createJpegBytes({ exif: { model: "Camera" } });
    const directoryPointerOffset = Buffer.from(bytes).indexOf("MM") + 4;
    bytes.fill(0x7f, directoryPointerOffset, directoryPointerOffset + 4);
    await importPhotos(runtime, [createPickedFile(runtime, "damaged.jpg", bytes)]);
    await exportAllPhotos(runtime);
    expect(getCurrentJob(runtime)).toMatchObject({
      done: 4,
      incompleteMetadataNames: ["damaged.jpg"],
    });
  });

  test("the share sheet opens once, with every file", async () => {
    await exportAllPhotos(runtime, { destination: "share" });
    const uris = listFileUris(runtime, "file:///documents/exports/");
    expect(uris).toHaveLength(3);
    expect(runtime.services.platformFiles.shareFiles.mock.calls).toEqual([[uris]]);
  });
});

describe("failures", () => {
  test("an encode failure fails that photo only", async () => {
    failSecondEncode();
    await exportAllPhotos(runtime);
    expect(runtime.database.photos.getAll().map((photo) => photo.exportState)).toEqual([
      "done",
      "failed",
      "done",
    ]);
  });

  test("low storage fails that photo with the reason", async () => {
    jest.spyOn(runtime.services.fileSystem, "getAvailableBytes").mockResolvedValueOnce(1e6);
    await exportAllPhotos(runtime);
    expect(runtime.database.photos.get(photos[0].id).lastError).toContain("enough free space");
    expect(getSavedNames(runtime)).toEqual(["2.jpg", "3.jpg"]);
  });

  test("Retry redoes only the failed photos", async () => {
    failSecondEncode();
    await exportAllPhotos(runtime);
    await retryFailedPhotos(runtime);
    expect(getSavedNames(runtime)).toEqual(["1.jpg", "3.jpg", "2.jpg"]);
  });

  test("a job with a failure leaves no file behind", async () => {
    const expectedUris = listFileUris(runtime, "file:///");
    failSecondEncode();
    await exportAllPhotos(runtime);
    await closeExport(runtime);
    expect(listFileUris(runtime, "file:///")).toEqual(expectedUris);
  });
});

describe("permissions", () => {
  test("add-only access saves without the album, and Retry saves nothing twice", async () => {
    runtime.services.mediaLibrary.requestSaveAccess.mockResolvedValue({
      canSave: true,
      canUseAlbum: false,
    });
    await exportAllPhotos(runtime);
    await retryFailedPhotos(runtime);
    expect(runtime.device.savedPhotos.map((photo) => photo.albumName)).toEqual([null, null, null]);
    expect(getCurrentJob(runtime).withoutAlbumCount).toBe(3);
  });

  test("denied access starts no job", async () => {
    runtime.services.mediaLibrary.requestSaveAccess.mockResolvedValue({
      canSave: false,
      canUseAlbum: false,
    });
    await exportAllPhotos(runtime);
    expect(getCurrentJob(runtime)).toBeUndefined();
    expect(runtime.exporting.store.getState().isAccessDenied).toBe(true);
  });
});

describe("running", () => {
  test("Cancel stops after the current photo", async () => {
    interceptEncodes(runtime, (callIndex) => callIndex === 1 && cancelExport(runtime));
    await exportAllPhotos(runtime);
    expect(getSavedNames(runtime)).toEqual(["1.jpg", "2.jpg"]);
    expect(getCurrentJob(runtime).status).toBe("cancelled");
  });

  test("the screen is kept awake only during the job", async () => {
    runtime.services.system.setKeepAwake.mockClear();
    await exportAllPhotos(runtime);
    expect(runtime.services.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test("a photo interrupted by the background is redone on return", async () => {
    const { system, fileSystem } = runtime.services;
    jest
      .spyOn(fileSystem, "getAvailableBytes")
      .mockImplementationOnce(async () => system.setForeground(false));
    const job = exportAllPhotos(runtime);
    while (!runtime.exporting.store.getState().isPaused) await yieldToEventLoop();
    expect(getSavedNames(runtime)).toEqual([]);
    system.setForeground(true);
    await job;
    expect(getSavedNames(runtime)).toEqual(["1.jpg", "2.jpg", "3.jpg"]);
  });
});
