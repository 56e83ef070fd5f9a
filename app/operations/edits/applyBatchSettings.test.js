import { encodeJpegPixels } from "../../../test/helpers/jpegCodec";
import { createPixelImage } from "../../../test/helpers/pixelImages";
import {
  createPickedFile,
  getAlertTexts,
  launchRuntime,
} from "../../../test/helpers/runtimeFixture";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { importPhotos } from "../photos/importPhotos";
import { applyBatchSettings } from "./applyBatchSettings";

function encodeSrgb(linear) {
  return Math.round(
    255 * Math.min(1, linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055),
  );
}

/** A warm gradient over six stops, as a camera would record it at `exposureEv`. */
function createExposure(exposureEv) {
  const getColor = (x, y) =>
    [1, 0.8, 0.5].map((gain) => encodeSrgb(gain * 2 ** (exposureEv - (x + y) / 10)));
  return encodeJpegPixels(createPixelImage(32, 32, getColor), 95);
}

/** Imports one photo per entry of `capturedEvs`. The first is the source of the batch. */
async function createBatch(capturedEvs, sourceValues = {}) {
  const runtime = await launchRuntime();
  await importPhotos(
    runtime,
    capturedEvs.map((exposureEv) => createPickedFile(runtime, "a.jpg", createExposure(exposureEv))),
  );
  const photos = runtime.database.photos.getAll();
  const defaults = {
    source: { photo: photos[0], values: { ...NEUTRAL_VALUES, ...sourceValues } },
    photos,
    groupKeys: ["light"],
    shouldMatchBrightness: true,
    signal: new AbortController().signal,
    onProgress() {},
  };

  async function applyAndGetExposures(options) {
    await applyBatchSettings(runtime, { ...defaults, ...options });
    return runtime.database.editSettings.getAll().map((settings) => settings.exposureEv);
  }
  return { runtime, photos, applyAndGetExposures };
}

test("copies of one photo from −1.5 to +0.5 EV end within 0.1 EV of each other", async () => {
  const capturedEvs = [0, -1.5, -1.13, -0.62, -0.27, 0.5];
  const { applyAndGetExposures } = await createBatch(capturedEvs);
  const finalEvs = (await applyAndGetExposures()).map(
    (exposureEv, index) => exposureEv + capturedEvs[index],
  );
  expect(Math.max(...finalEvs) - Math.min(...finalEvs)).toBeLessThanOrEqual(0.1);
});

test("the source's own exposure is part of the target", async () => {
  const { applyAndGetExposures } = await createBatch([0, -1], { exposureEv: 0.5 });
  expect(await applyAndGetExposures()).toEqual([0.5, 1.5]);
});

test("a correction is limited to 2 EV either way", async () => {
  const { applyAndGetExposures } = await createBatch([0, -30, 2.8]);
  expect(await applyAndGetExposures()).toEqual([0, 2, -2]);
});

test("without the option, exposure is copied as it is", async () => {
  const { applyAndGetExposures } = await createBatch([0, -1], { exposureEv: 0.5 });
  expect(await applyAndGetExposures({ shouldMatchBrightness: false })).toEqual([0.5, 0.5]);
});

test("cancelling during the measurement changes no photo", async () => {
  const { applyAndGetExposures } = await createBatch([0, -1], { exposureEv: 0.5 });
  const controller = new AbortController();
  expect(
    await applyAndGetExposures({ signal: controller.signal, onProgress: () => controller.abort() }),
  ).toEqual([0, 0]);
});

test("a photo that cannot be measured is reported", async () => {
  const { runtime, photos, applyAndGetExposures } = await createBatch([0, -1]);
  runtime.device.files.delete(`file:///documents/${photos[1].proxyPath}`);
  await applyAndGetExposures();
  expect(getAlertTexts(runtime)).toEqual([expect.stringContaining("for 1 photo")]);
});
