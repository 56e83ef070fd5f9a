import { encodeBitmapFile } from "../../test/helpers/bitmapFiles";
import {
  createLampImage,
  createPixelImage,
  getImageDifference,
} from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";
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
