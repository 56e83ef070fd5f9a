import { addPhotos, launchRuntime, listFileUris } from "../../../test/helpers/runtimeFixture";
import { yieldToEventLoop } from "../../utils/async/yieldToEventLoop";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { THUMBNAIL_VARIANTS } from "./thumbnailPath";

let runtime;
let photos;
beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 2);
});

function createThumbnail({ photo = photos[0], lut = null, variant = "card", ...changes } = {}) {
  return { photo, lut, variant, values: { ...NEUTRAL_VALUES, ...changes } };
}

function requestThumbnail(thumbnail, isVisible = () => true) {
  return new Promise((onSuccess, onFailure) => {
    runtime.thumbnails.requestThumbnail(thumbnail, { isVisible, onSuccess, onFailure });
  });
}

function spyOnRenderedTints() {
  const { mock } = jest.spyOn(runtime.renderer, "renderThumbnail");
  return () => mock.calls.map(([{ values }]) => values.tint);
}

const listThumbnailUris = () => listFileUris(runtime, "file:///cache/thumbnails/");

test("a thumbnail is still cached after a restart", async () => {
  await requestThumbnail(createThumbnail());
  const { thumbnails } = await launchRuntime(runtime.device);
  expect(thumbnails.hasThumbnail(createThumbnail())).toBe(true);
});

test("values, LUT, input space, proxy and variant each give another file", () => {
  const uris = [
    {},
    { exposureEv: 0.05 },
    { lut: { id: "a", inputSpace: "srgb" } },
    { lut: { id: "a", inputSpace: "v-log" } },
    { photo: { ...photos[0], proxyPath: "proxies/larger.jpg" } },
    { variant: "tile" },
  ].map((options) => runtime.thumbnails.getThumbnailUri(createThumbnail(options)));
  expect(new Set(uris).size).toBe(uris.length);
});

test("a visible request runs before an earlier hidden one", async () => {
  const getRenderedTints = spyOnRenderedTints();
  await Promise.all([
    requestThumbnail(createThumbnail({ tint: 1 }), () => false),
    requestThumbnail(createThumbnail({ tint: 2 })),
  ]);
  expect(getRenderedTints()).toEqual([2, 1]);
});

test("the requests of one photo run together", async () => {
  const getRenderedTints = spyOnRenderedTints();
  await Promise.all(
    [0, 1, 2, 3].map((tint) =>
      requestThumbnail(createThumbnail({ photo: photos[tint % 2], tint })),
    ),
  );
  expect(getRenderedTints()).toEqual([0, 2, 1, 3]);
});

test("a cancelled request is not rendered", async () => {
  const getRenderedTints = spyOnRenderedTints();
  const cancelRequest = runtime.thumbnails.requestThumbnail(createThumbnail({ tint: 1 }), {});
  cancelRequest();
  await requestThumbnail(createThumbnail({ tint: 2 }));
  expect(getRenderedTints()).toEqual([2]);
});

test("equal requests are rendered once", async () => {
  const getRenderedTints = spyOnRenderedTints();
  await Promise.all([1, 1].map((tint) => requestThumbnail(createThumbnail({ tint }))));
  expect(getRenderedTints()).toEqual([1]);
});

test("a proxy is read once for many cards", async () => {
  const readBytes = jest.spyOn(runtime.services.fileSystem, "readBytes");
  await Promise.all([1, 2, 3].map((tint) => requestThumbnail(createThumbnail({ tint }))));
  expect(readBytes).toHaveBeenCalledTimes(1);
});

test("nothing is rendered until the app is in the foreground", async () => {
  const getRenderedTints = spyOnRenderedTints();
  runtime.services.system.setForeground(false);
  const request = requestThumbnail(createThumbnail({ tint: 1 }));
  await yieldToEventLoop();
  expect(getRenderedTints()).toEqual([]);
  runtime.services.system.setForeground(true);
  await request;
  expect(getRenderedTints()).toEqual([1]);
});

test("the number of files stays within the variant's limit", async () => {
  const { directory, maxFileCount } = THUMBNAIL_VARIANTS.card;
  for (let index = 0; index < maxFileCount; index += 1) {
    runtime.device.files.set(`file:///cache/${directory}/${index}.jpg`, new Uint8Array(1));
  }
  await runtime.thumbnails.loadIndex();
  await requestThumbnail(createThumbnail());
  expect(listThumbnailUris()).toHaveLength(maxFileCount);
});

test("deleting a photo's thumbnails keeps those of other photos", async () => {
  const thumbnails = photos.map((photo) => createThumbnail({ photo }));
  await Promise.all(thumbnails.map((thumbnail) => requestThumbnail(thumbnail)));
  await runtime.thumbnails.deletePhotoThumbnails([photos[0].id]);
  expect(listThumbnailUris()).toEqual([runtime.thumbnails.getThumbnailUri(thumbnails[1])]);
});
