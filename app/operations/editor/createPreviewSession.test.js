import { Skia } from "@shopify/react-native-skia";
import { waitFor } from "@testing-library/react-native";
import { getPixel } from "../../../test/helpers/pixelImages";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { rasterizePicture, trackSkiaObjects } from "../../../test/helpers/skiaInspection";
import { getPageWidth } from "../../utils/geometry/paging";
import { STARTER_LUT } from "../../utils/session/starterLut";
import { createPreviewSession } from "./createPreviewSession";
import { commitEdit } from "./editHistory";

const BOX_SIZE = { width: 8, height: 8 };
const PAGE_WIDTH = getPageWidth(BOX_SIZE);

let runtime;
let photos;
let session;
let status;
/** The gray level of each page of the latest picture. Every photo is gray 118. */
let levels;

function openSession() {
  session = createPreviewSession(runtime, {
    boxSize: BOX_SIZE,
    pixelRatio: 1,
    onStatus(nextStatus) {
      status = nextStatus;
    },
    onPicture(picture) {
      const image = rasterizePicture(picture, { width: 3 * PAGE_WIDTH, height: 8 });
      levels = [0, 1, 2].map((pageIndex) => getPixel(image, pageIndex * PAGE_WIDTH + 4, 4)[1]);
      picture.dispose();
    },
  });
  session.showPhoto({ photoId: photos[1].id, isOriginalShown: false });
}

const waitForLevels = (expected) => waitFor(() => expect(levels).toEqual(expected));
const deleteDocument = (path) => runtime.device.files.delete(`file:///documents/${path}`);

beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 4);
  commitEdit(runtime, photos[1].settingsId, { exposureEv: 1 });
  commitEdit(runtime, photos[2].settingsId, { exposureEv: -1 });
});

afterEach(() => {
  session.dispose();
  jest.restoreAllMocks();
});

test("the photo and its neighbors are each drawn with their own settings", async () => {
  openSession();
  await waitForLevels([118, 162, 85]);
});

test("a neighbor is already drawn when it becomes the current photo", async () => {
  openSession();
  await waitForLevels([118, 162, 85]);
  session.showPhoto({ photoId: photos[2].id, isOriginalShown: false });
  expect(levels.slice(0, 2)).toEqual([162, 85]);
});

test("the original replaces only the current photo", async () => {
  openSession();
  session.showPhoto({ photoId: photos[1].id, isOriginalShown: true });
  await waitForLevels([118, 118, 85]);
});

test("a drag is drawn without a shader compile, a decode or a write", async () => {
  openSession();
  await waitForLevels([118, 162, 85]);
  const spies = [
    jest.spyOn(Skia.RuntimeEffect, "Make"),
    jest.spyOn(Skia.Image, "MakeImage"),
    jest.spyOn(runtime.services.storage, "setItem"),
  ];
  session.previewChanges({ exposureEv: -1, rolloff: 50 });
  await waitForLevels([118, 85, 85]);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("the proxy is drawn while the original is decoding", async () => {
  runtime.services.photoCodec.decodePhoto = () => new Promise(() => {});
  openSession();
  await waitForLevels([118, 162, 85]);
});

test("a photo without its proxy is drawn from the original", async () => {
  deleteDocument(photos[1].proxyPath);
  openSession();
  await waitForLevels([118, 162, 85]);
});

test("a zoom decodes only the visible region", async () => {
  openSession();
  const decodePhoto = jest.spyOn(runtime.services.photoCodec, "decodePhoto");
  await session.setZoom({ scale: 2, x: -8, y: 0 });
  const region = { x: 4, y: 0, width: 4, height: 4 };
  expect(decodePhoto).toHaveBeenLastCalledWith(expect.objectContaining({ region }));
});

test("returning to the foreground renders again", async () => {
  openSession();
  await waitForLevels([118, 162, 85]);
  levels = null;
  runtime.services.system.setForeground(true);
  await waitForLevels([118, 162, 85]);
});

test("a missing original gives the status ERR_FILE_MISSING", async () => {
  deleteDocument(photos[1].localCopyPath);
  openSession();
  await waitFor(() => expect(status).toBe("ERR_FILE_MISSING"));
});

test("a missing LUT file gives the status ERR_LUT_UNREADABLE", async () => {
  deleteDocument(STARTER_LUT.filePath);
  commitEdit(runtime, photos[1].settingsId, { lutId: STARTER_LUT.id });
  openSession();
  await waitFor(() => expect(status).toBe("ERR_LUT_UNREADABLE"));
});

test("a closed session leaves only the renderer's cached proxies", async () => {
  const listLiveObjects = trackSkiaObjects();
  openSession();
  await session.setZoom({ scale: 2, x: 0, y: 0 });
  await session.setZoom({ scale: 4, x: 0, y: 0 });
  await waitForLevels([118, 162, 85]);
  session.dispose();
  const isProxy = (factoryName) => factoryName === "MakeImageFromEncoded";
  await waitFor(() => expect(listLiveObjects().filter((name) => !isProxy(name))).toEqual([]));
});
