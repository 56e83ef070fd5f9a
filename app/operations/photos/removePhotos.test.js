import {
  addPhotos,
  getPhotoNames,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { removePhotos } from "./removePhotos";

test("removing a photo leaves none of its files or edits", async () => {
  const runtime = await launchRuntime();
  const expectedUris = listFileUris(runtime, "file:///");
  await removePhotos(runtime, await addPhotos(runtime, 1));
  expect(listFileUris(runtime, "file:///")).toEqual(expectedUris);
  expect(runtime.database.editSettings.getAll()).toEqual([]);
});

test("removal frees space when nothing can be written", async () => {
  const runtime = await launchRuntime();
  const photos = await addPhotos(runtime, 1);
  jest.spyOn(runtime.services.fileSystem, "writeBytes").mockRejectedValue(new Error("full"));
  jest.spyOn(runtime.services.storage, "setItem").mockRejectedValue(new Error("full"));
  await removePhotos(runtime, photos);
  expect(listFileUris(runtime, "file:///documents/photos/")).toEqual([]);
});

test("a removal whose records were not written is finished at the next launch", async () => {
  const runtime = await launchRuntime();
  const [firstPhoto] = await addPhotos(runtime, 2);
  jest.spyOn(runtime.services.storage, "setItem").mockRejectedValue(new Error("full"));
  await removePhotos(runtime, [firstPhoto]);
  expect(getPhotoNames(await launchRuntime(runtime.device))).toEqual(["2.jpg"]);
});
