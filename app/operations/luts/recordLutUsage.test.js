import { createCubeContents, getImportedLuts, importFiles } from "../../../test/helpers/lutFixture";
import { addPhotos, launchRuntime } from "../../../test/helpers/runtimeFixture";
import { RECENT_FILTER } from "../../utils/lut/lutFilters";
import { removePhotos } from "../photos/removePhotos";
import { recordLutUsage } from "./recordLutUsage";

let runtime;
let photos;

function applyLut(photo, lutName, day) {
  const lutId = getImportedLuts(runtime).find(({ name }) => name === lutName).id;
  const updatedAt = new Date(2026, 0, day).toISOString();
  return runtime.database.editSettings.patch({ [photo.settingsId]: { lutId, updatedAt } });
}

function getRecentNames({ database }) {
  return RECENT_FILTER.selectLuts(database.luts.getAll()).map((lut) => lut.name);
}

beforeEach(async () => {
  runtime = await launchRuntime();
  photos = await addPhotos(runtime, 3);
  await importFiles(runtime, createCubeContents(["a.cube", "b.cube", "c.cube"]));
});

test("Recent orders the LUTs by their latest use", async () => {
  await applyLut(photos[0], "b", 3);
  await applyLut(photos[1], "a", 2);
  await applyLut(photos[2], "b", 1);
  await recordLutUsage(runtime);
  expect(getRecentNames(runtime)).toEqual(["b", "a"]);
});

test("a LUT that was only tried is not recent", async () => {
  await applyLut(photos[0], "a", 1);
  await applyLut(photos[0], "c", 1);
  await recordLutUsage(runtime);
  expect(getRecentNames(runtime)).toEqual(["c"]);
});

test("a LUT stays recent after its photos are removed", async () => {
  await applyLut(photos[0], "b", 1);
  await removePhotos(runtime, photos);
  expect(getRecentNames(await launchRuntime(runtime.device))).toEqual(["b"]);
});

test("nothing is written when no usage has changed", async () => {
  await applyLut(photos[0], "a", 1);
  await recordLutUsage(runtime);
  const setItem = jest.spyOn(runtime.services.storage, "setItem").mockClear();
  await recordLutUsage(runtime);
  expect(setItem).not.toHaveBeenCalled();
});
