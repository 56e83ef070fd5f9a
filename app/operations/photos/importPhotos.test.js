import {
  addPhotos,
  createJpegBytes,
  createPickedFile,
  createPickedPhotos,
  getAlertTexts,
  getPhotoNames,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { CodedError } from "../../utils/CodedError";
import { cancelPhotoImport, importPhotos } from "./importPhotos";
import { pickPhotos } from "./pickPhotos";

let runtime;
beforeEach(async () => {
  runtime = await launchRuntime();
});

const getFailures = () => runtime.gallery.store.getState().importFailures;

test("the original bytes are stored unchanged", async () => {
  const bytes = createJpegBytes({ exif: { model: "Camera" } });
  await importPhotos(runtime, [createPickedFile(runtime, "a.jpg", bytes)]);
  const [{ localCopyPath }] = runtime.database.photos.getAll();
  expect(runtime.device.files.get(`file:///documents/${localCopyPath}`)).toEqual(bytes);
});

test("imported photos survive a restart", async () => {
  const photos = await addPhotos(runtime, 2);
  const restarted = await launchRuntime(runtime.device);
  expect(restarted.database.photos.getAll()).toEqual(photos);
});

test("a file name is kept as text and never becomes a path", async () => {
  await importPhotos(runtime, [createPickedFile(runtime, "../../東京.jpg")]);
  const [photo] = runtime.database.photos.getAll();
  expect(photo).toMatchObject({
    fileName: "../../東京.jpg",
    localCopyPath: `photos/${photo.id}.jpg`,
  });
});

test("a file that the app does not own is left in place", async () => {
  const file = { ...createPickedFile(runtime, "a.jpg"), isTemporary: false };
  await importPhotos(runtime, [file]);
  expect(getPhotoNames(runtime)).toEqual(["a.jpg"]);
  expect(runtime.device.files.has(file.uri)).toBe(true);
});

test("unreadable files are listed with their reasons and the rest continue", async () => {
  await importPhotos(runtime, [
    createPickedFile(runtime, "empty.jpg", new Uint8Array()),
    createPickedFile(runtime, "notes.jpg", new TextEncoder().encode("text")),
    createPickedFile(runtime, "truncated.jpg", createJpegBytes().slice(0, 30)),
    createPickedFile(runtime, "valid.jpg"),
  ]);
  expect(getPhotoNames(runtime)).toEqual(["valid.jpg"]);
  expect(getFailures()).toEqual([
    { name: "empty.jpg", reason: expect.stringContaining("is empty") },
    { name: "notes.jpg", reason: expect.stringContaining("isn’t a JPEG") },
    { name: "truncated.jpg", reason: expect.stringContaining("damaged") },
  ]);
});

test("a rejected file leaves nothing on disk", async () => {
  const expectedUris = listFileUris(runtime, "file:///");
  await importPhotos(runtime, [createPickedFile(runtime, "a.jpg", createJpegBytes().slice(0, 30))]);
  expect(listFileUris(runtime, "file:///")).toEqual(expectedUris);
});

test("a photo over the pixel limit is refused with the limit", async () => {
  jest
    .spyOn(runtime.services.photoCodec, "decodePhoto")
    .mockRejectedValue(new CodedError("ERR_PHOTO_TOO_LARGE"));
  await addPhotos(runtime, 1);
  expect(getFailures()[0].reason).toContain("120 megapixels");
});

test("the limit holds across simultaneous imports", async () => {
  await addPhotos(runtime, 490);
  await Promise.all([addPhotos(runtime, 8), addPhotos(runtime, 8)]);
  expect(runtime.database.photos.getAll()).toHaveLength(500);
  expect(getAlertTexts(runtime)).toEqual(["Limit is 500 photos; 6 not added"]);
});

test("Cancel keeps the current photo and discards the waiting files", async () => {
  runtime.database.photos.store.subscribe(() => cancelPhotoImport(runtime));
  await addPhotos(runtime, 3);
  expect(getPhotoNames(runtime)).toEqual(["1.jpg"]);
  expect(listFileUris(runtime, "file:///picker/")).toEqual([]);
});

test("an import that starts after Cancel is not cancelled", async () => {
  importPhotos(runtime, createPickedPhotos(runtime, 3));
  cancelPhotoImport(runtime);
  await importPhotos(runtime, [createPickedFile(runtime, "later.jpg")]);
  expect(getPhotoNames(runtime)).toEqual(["later.jpg"]);
});

test("the screen is kept awake only during an import", async () => {
  await addPhotos(runtime, 2);
  expect(runtime.services.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

describe("picker", () => {
  test.each([
    [Infinity, 497],
    [100, 100],
  ])(
    "with a system maximum of %d and 3 photos, its limit is %d",
    async (maxSelectionCount, limit) => {
      runtime.services.photoPicker.maxSelectionCount = maxSelectionCount;
      await addPhotos(runtime, 3);
      await pickPhotos(runtime, "library");
      expect(runtime.services.photoPicker.pickFromLibrary).toHaveBeenCalledWith({ limit });
    },
  );

  test("a full gallery shows the limit and opens no picker", async () => {
    await addPhotos(runtime, 500);
    await pickPhotos(runtime, "library");
    expect(runtime.services.photoPicker.pickFromLibrary).not.toHaveBeenCalled();
    expect(getAlertTexts(runtime)).toEqual([expect.stringContaining("Limit is 500 photos")]);
  });

  test("a failed pick mentions photos that are not downloaded", async () => {
    runtime.services.photoPicker.pickFromLibrary.mockRejectedValue(new Error("offline"));
    await pickPhotos(runtime, "library");
    expect(getAlertTexts(runtime)).toEqual([expect.stringContaining("iCloud")]);
  });
});
