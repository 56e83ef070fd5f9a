import { Skia } from "@shopify/react-native-skia";
import {
  createLampImage,
  createPixelImage,
  getImageDifference,
  getPixel,
  reduceImage,
} from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";
import { rasterizePicture, trackSkiaObjects } from "../../test/helpers/skiaInspection";
import { NEUTRAL_VALUES } from "../utils/edit/editValues";
import { createRasterImage } from "./images";

const { addLut, addPhoto, renderer, renderImage } = createRenderingFixture();
const lut = addLut(formatLatticeCube(5, ([red, green, blue]) => [red ** 0.8, green, blue ** 1.3]));
const values = { ...NEUTRAL_VALUES, exposureEv: 0.5, rolloff: 100, softness: 100, halation: 100 };

afterEach(() => jest.restoreAllMocks());

async function renderPreview(photo, screenImage, { size = screenImage, detail } = {}) {
  const { width, height } = size;
  const image = createRasterImage(screenImage.pixels, screenImage);
  const rect = { x: 0, y: 0, width, height };
  const picture = await renderer.renderPreview({ photo, rect, image, detail, values, lut });
  return rasterizePicture(picture, { width, height });
}

describe("with every effect at 100", () => {
  const original = createLampImage(384, 256);
  let exported;
  beforeAll(async () => {
    exported = await renderImage(original, { ...values, lut });
  });

  test("the preview is within a mean of 1.5 steps of the reduced export", async () => {
    const preview = await renderPreview(original, reduceImage(original, 4));
    expect(getImageDifference(preview, reduceImage(exported, 4)).mean).toBeLessThan(1.5);
  });

  test("a thumbnail is within a mean of 1.5 steps of the reduced export", async () => {
    const photo = addPhoto(reduceImage(original, 2));
    const thumbnail = await renderer.readProxyPixels({ photo, values, lut, maxSize: 96 });
    expect(getImageDifference(thumbnail, reduceImage(exported, 4)).mean).toBeLessThan(1.5);
  });

  test("a zoomed detail is within a mean of 1.5 steps of that region of the export", async () => {
    const region = { x: 190, y: 100, width: 60, height: 40 };
    const cropRegion = (image) =>
      createPixelImage(60, 40, (x, y) => getPixel(image, region.x + x, region.y + y));
    const detail = { region, image: createRasterImage(cropRegion(original).pixels, region) };
    const options = { size: original, detail };
    const preview = await renderPreview(original, reduceImage(original, 2), options);
    expect(getImageDifference(cropRegion(preview), cropRegion(exported)).mean).toBeLessThan(1.5);
  });

  test("an export disposes every Skia object but the cached proxy", async () => {
    const listLiveObjects = trackSkiaObjects();
    await renderImage(createLampImage(48, 32), values);
    expect(listLiveObjects()).toEqual(["MakeImageFromEncoded"]);
  });
});

test("no texture of a panorama's export exceeds 4096 pixels", async () => {
  const { mock } = jest.spyOn(Skia.Image, "MakeImage");
  await renderImage(createLampImage(16_000, 4), { ...values, lut });
  expect(Math.max(...mock.calls.map(([{ width }]) => width))).toBeLessThanOrEqual(4096);
});

test("shaders use half precision only for their output", async () => {
  const { mock } = jest.spyOn(Skia.RuntimeEffect, "Make");
  const text = formatLatticeCube(2, undefined, ["LUT_1D_SIZE 2", "0 0 0", "1 1 1"]);
  await renderImage(createLampImage(48, 32), { ...values, lut: addLut(text, "v-log") });
  const halfUses = mock.calls.flatMap(([source]) => source.match(/\bhalf\d?[ (]\w+/g));
  expect(new Set(halfUses)).toEqual(new Set(["half4 main", "half4(float4"]));
});
