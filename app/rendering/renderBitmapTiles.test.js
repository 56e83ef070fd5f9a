import { encodeBitmapFile } from "../../test/helpers/bitmapFiles";
import {
  createGray,
  createLampImage,
  createPixelImage,
  getImageDifference,
} from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";
import { addPhotos, launchRuntime } from "../../test/helpers/runtimeFixture";
import { BITMAP_HEADER_LENGTH } from "../utils/bitmap/bitmapHeader";
import { NEUTRAL_VALUES } from "../utils/edit/editValues";

const { addLut, fileSystem, renderer, renderImage } = createRenderingFixture();

test("tiled and untiled output differ by at most one step", async () => {
  // The four tiles meet in the lamp.
  const image = createLampImage(480, 320);
  const changes = { rolloff: 100, softness: 100, halation: 100 };
  const tiled = await renderImage(image, { ...changes, maxTileSize: { width: 300, height: 300 } });
  const untiled = await renderImage(image, changes);
  expect(getImageDifference(tiled, untiled).max).toBeLessThanOrEqual(1);
});

test.each([
  [16_000, 3],
  [3, 16_000],
])("a panorama of %d × %d keeps every pixel in position", async (width, height) => {
  const image = createPixelImage(width, height, (x, y) => [x % 251, y % 241, (x + y) >> 6]);
  const output = await renderImage(image, { lut: addLut(formatLatticeCube(2)) });
  expect(getImageDifference(output, image).max).toBe(0);
});

test("an aborted signal rejects with ERR_ABORTED", async () => {
  const rendering = renderImage(createLampImage(48, 32), { signal: { aborted: true } });
  await expect(rendering).rejects.toMatchObject({ code: "ERR_ABORTED" });
});

test("a truncated input file rejects with ERR_PHOTO_DECODE", async () => {
  const [inputUri, outputUri] = ["truncated.bmp", "unused.bmp"].map(fileSystem.getCacheUri);
  await fileSystem.writeBytes(inputUri, encodeBitmapFile(createLampImage(48, 32)).subarray(0, -4));
  const job = { inputUri, outputUri, values: { ...NEUTRAL_VALUES, tint: 1 }, lut: null };
  await expect(renderer.renderBitmapFile(job)).rejects.toMatchObject({ code: "ERR_PHOTO_DECODE" });
});

test("the input is read once, in strips no larger than a tile", async () => {
  const maxTileSize = { width: 48, height: 16 };
  const readLengths = [];
  const { openReader } = fileSystem;
  jest.spyOn(fileSystem, "openReader").mockImplementationOnce(async (uri) => {
    const reader = await openReader(uri);
    function read(offset, length) {
      readLengths.push(length);
      return reader.read(offset, length);
    }
    return { ...reader, read };
  });
  await renderImage(createLampImage(96, 32), { softness: 100, halation: 100, maxTileSize });
  expect(readLengths).toEqual([BITMAP_HEADER_LENGTH, ...Array(4).fill(48 * 16 * 4)]);
});

test("a photo without its proxy gets its blurs from the original", async () => {
  const runtime = await launchRuntime();
  const { fileSystem: files } = runtime.services;
  const [photo] = await addPhotos(runtime, 1);
  const [inputUri, outputUri] = ["input.bmp", "output.bmp"].map(files.getCacheUri);
  const input = encodeBitmapFile(createPixelImage(8, 8, () => createGray(118)));
  await files.writeBytes(inputUri, input);
  await files.deleteEntry(files.getDocumentUri(photo.proxyPath));
  const values = { ...NEUTRAL_VALUES, softness: 100 };
  await runtime.renderer.renderBitmapFile({ photo, inputUri, outputUri, values, lut: null });
  expect(await files.readBytes(outputUri)).toEqual(new Uint8Array(input));
});
