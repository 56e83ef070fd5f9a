import { SHARED_DIRECTORY_URI } from "../../../test/fakes/createFakeServices";
import {
  addPhotos,
  createJpegBytes,
  getAlertTexts,
  getPhotoNames,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { receiveSharedPhotos } from "./receiveSharedPhotos";

let runtime;
beforeEach(async () => {
  runtime = await launchRuntime();
});

function sharePhotos(...names) {
  names.forEach((name) => runtime.device.files.set(SHARED_DIRECTORY_URI + name, createJpegBytes()));
}

test("two shares made before launch both arrive, in order and with their names", async () => {
  sharePhotos("b.jpg", "a.jpg");
  sharePhotos("c.jpg");
  await receiveSharedPhotos(runtime);
  expect(getPhotoNames(runtime)).toEqual(["b.jpg", "a.jpg", "c.jpg"]);
});

test("simultaneous launch and foreground events add each photo once", async () => {
  sharePhotos("a.jpg", "b.jpg");
  await Promise.all([receiveSharedPhotos(runtime), receiveSharedPhotos(runtime)]);
  expect(getPhotoNames(runtime)).toEqual(["a.jpg", "b.jpg"]);
  expect(runtime.gallery.store.getState().importFailures).toEqual([]);
});

test("a share is trimmed to the limit and leaves the inbox empty", async () => {
  await addPhotos(runtime, 499);
  sharePhotos("a.jpg", "b.jpg", "c.jpg");
  await receiveSharedPhotos(runtime);
  expect(getAlertTexts(runtime)).toEqual(["Limit is 500 photos; 2 not added"]);
  expect(listFileUris(runtime, "file:///documents/inbox/")).toEqual([]);
});
