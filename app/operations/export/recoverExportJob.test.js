import {
  exportAllPhotos,
  getSavedNames,
  interceptEncodes,
  killAtEncode,
} from "../../../test/helpers/exportFixture";
import { decodeJpegPixels } from "../../../test/helpers/jpegCodec";
import { getMaxColorError, getPixel } from "../../../test/helpers/pixelImages";
import {
  addPhotos,
  createJpegBytes,
  createPickedFile,
  launchRuntime,
  listFileUris,
} from "../../../test/helpers/runtimeFixture";
import { readPhotoTags } from "../../utils/photo/readPhotoTags";
import { importPhotos } from "../photos/importPhotos";
import { getCurrentJob } from "./currentJob";
import { closeExport, resumeExport, retryFailedPhotos } from "./exportCommands";

async function restartDuringSecondPhoto() {
  const runtime = await launchRuntime();
  await addPhotos(runtime, 3);
  await killAtEncode(runtime, 1, exportAllPhotos);
  return launchRuntime(runtime.device);
}

test("a killed job waits to be resumed", async () => {
  expect(getCurrentJob(await restartDuringSecondPhoto())).toMatchObject({
    status: "pending",
    done: 1,
  });
});

test("a resumed job does not repeat finished photos", async () => {
  const runtime = await restartDuringSecondPhoto();
  await resumeExport(runtime);
  expect(getSavedNames(runtime)).toEqual(["1.jpg", "2.jpg", "3.jpg"]);
});

test("a launch without resuming does not count as a second interruption", async () => {
  const { device } = await restartDuringSecondPhoto();
  expect(getCurrentJob(await launchRuntime(device)).failed).toBe(0);
});

test("a photo interrupted twice is failed with a smaller size suggested, and the job continues", async () => {
  const secondRuntime = await restartDuringSecondPhoto();
  await killAtEncode(secondRuntime, 0, resumeExport);
  const runtime = await launchRuntime(secondRuntime.device);
  await resumeExport(runtime);
  expect(runtime.database.photos.getAll()[1].lastError).toContain("smaller size");
  expect(getSavedNames(runtime)).toEqual(["1.jpg", "3.jpg"]);
});

test("shared files outlive their sheet and are deleted at the next launch", async () => {
  const runtime = await launchRuntime();
  await addPhotos(runtime, 1);
  await exportAllPhotos(runtime, { destination: "share" });
  await closeExport(runtime);
  expect(listFileUris(runtime, "file:///documents/exports/")).toHaveLength(1);
  await launchRuntime(runtime.device);
  expect(listFileUris(runtime, "file:///documents/exports/")).toEqual([]);
});

test("500 photos with failures and a restart end as 500 files, each with its own pixels and metadata", async () => {
  const getColor = (index) => [0, 3, 6].map((shift) => 16 + 32 * ((index >> shift) & 7));
  const names = Array.from({ length: 500 }, (_, index) => `${index}.jpg`);
  const firstRuntime = await launchRuntime();
  await importPhotos(
    firstRuntime,
    names.map((name, index) =>
      createPickedFile(
        firstRuntime,
        name,
        createJpegBytes({ color: getColor(index), exif: { model: name } }),
      ),
    ),
  );

  interceptEncodes(
    firstRuntime,
    (callIndex) => callIndex % 20 === 7 && Promise.reject(new Error("encoder")),
  );
  await killAtEncode(firstRuntime, 250, exportAllPhotos);
  const runtime = await launchRuntime(firstRuntime.device);
  await resumeExport(runtime);
  expect(getCurrentJob(runtime).failed).toBe(13);
  await retryFailedPhotos(runtime);

  expect(getSavedNames(runtime).sort()).toEqual([...names].sort());
  for (const { name, bytes } of runtime.device.savedPhotos) {
    expect(readPhotoTags(bytes).exif.Model.description).toBe(name);
    expect(
      getMaxColorError([getPixel(decodeJpegPixels(bytes), 4, 4)], [getColor(names.indexOf(name))]),
    ).toBeLessThan(4);
  }
});
