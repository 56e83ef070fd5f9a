import { ImageManipulator } from "expo-image-manipulator";
import { deleteEntry, getCacheUri, getSize, readBytes, writeBytes } from "./fileSystem";
import { encodeJpeg } from "./jpegEncoder";

jest.mock("expo", () => require("../../test/fakes/nativeModules").createExpoMock());
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);
const cachedUri = getCacheUri("ImageManipulator/1.jpg");
const params = { bitmapUri: getCacheUri("a.bmp"), outputUri: getCacheUri("a.jpg"), quality: 90 };

const image = { saveAsync: jest.fn(async () => ({ uri: cachedUri })), release: jest.fn() };
const context = { renderAsync: async () => image, release: jest.fn() };

beforeEach(async () => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
  await writeBytes(cachedUri, JPEG_BYTES);
  await deleteEntry(params.outputUri);
});

test("the encoded file arrives at outputUri", async () => {
  await encodeJpeg(params);
  expect(await readBytes(params.outputUri)).toEqual(JPEG_BYTES);
});

test.each([57, 58, 100])("quality %d survives Android's truncation", async (quality) => {
  await encodeJpeg({ ...params, quality });
  expect(Math.trunc(image.saveAsync.mock.lastCall[0].compress * 100)).toBe(quality);
});

test("truncated output is rejected and leaves no file", async () => {
  await writeBytes(cachedUri, JPEG_BYTES.slice(0, 3));
  await expect(encodeJpeg(params)).rejects.toMatchObject({ code: "ERR_JPEG_ENCODE" });
  expect([await getSize(cachedUri), await getSize(params.outputUri)]).toEqual([null, null]);
});

test("the native bitmaps are released when saving fails", async () => {
  image.saveAsync.mockRejectedValueOnce(new Error("No space left on device"));
  await expect(encodeJpeg(params)).rejects.toMatchObject({ code: "ERR_JPEG_ENCODE" });
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
