import { addPhotos, launchRuntime, listFileUris } from "../../../test/helpers/runtimeFixture";
import { savePreferences } from "../preferences";
import { refreshProxies } from "./refreshProxies";

let runtime;
let photo;
beforeEach(async () => {
  runtime = await launchRuntime();
  [photo] = await addPhotos(runtime, 1);
});

const listProxyNames = () =>
  listFileUris(runtime, "file:///documents/proxies/").map((uri) => uri.split("/").at(-1));

test("a new proxy size replaces each proxy", async () => {
  const decodePhoto = jest.spyOn(runtime.services.photoCodec, "decodePhoto");
  await savePreferences(runtime, { proxySize: 2048 });
  await refreshProxies(runtime);
  expect(decodePhoto).toHaveBeenCalledWith(expect.objectContaining({ maxSize: 2048 }));
  expect(listProxyNames()).toEqual([`${photo.id}-2048.jpg`]);
});

test("a missing proxy is written again", async () => {
  runtime.device.files.delete(`file:///documents/${photo.proxyPath}`);
  await refreshProxies(runtime);
  expect(listProxyNames()).toEqual([`${photo.id}-1024.jpg`]);
});

test("a current proxy is not decoded again", async () => {
  const decodePhoto = jest.spyOn(runtime.services.photoCodec, "decodePhoto");
  await refreshProxies(runtime);
  expect(decodePhoto).not.toHaveBeenCalled();
});

test("a failed rebuild keeps the old proxy", async () => {
  jest.spyOn(runtime.services.jpegEncoder, "encodeJpeg").mockRejectedValue(new Error("full"));
  await savePreferences(runtime, { proxySize: 2048 });
  await refreshProxies(runtime);
  expect(runtime.database.photos.get(photo.id).proxyPath).toBe(photo.proxyPath);
  expect(listProxyNames()).toEqual([`${photo.id}-1024.jpg`]);
});
