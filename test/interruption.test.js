import { applyToPhotos } from "../app/operations/edits/applyToPhotos";
import { receiveSharedPhotos } from "../app/operations/photos/receiveSharedPhotos";
import { removePhotos } from "../app/operations/photos/removePhotos";
import { SHARED_DIRECTORY_URI } from "./fakes/createFakeServices";
import { addPhotos, createJpegBytes, getPhotoNames, launchRuntime } from "./helpers/runtimeFixture";
import { runUntilKilled } from "./helpers/runUntilKilled";

/** Yields `{ killed, restarted }` runtimes for a kill at each write of `operation`. */
async function* killAtEveryWrite(prepare, operation) {
  for (let killIndex = 0; ; killIndex += 1) {
    const killed = await launchRuntime();
    const prepared = await prepare(killed);
    const wasKilled = await runUntilKilled(killed, killIndex, () => operation(killed, prepared));
    yield { killed, restarted: await launchRuntime(killed.device) };
    if (!wasKilled) return;
  }
}

function expectCompleteRecords({ database, device }) {
  for (const photo of database.photos.getAll()) {
    expect(device.files.get(`file:///documents/${photo.localCopyPath}`)).toEqual(createJpegBytes());
    expect([...device.files.get(`file:///documents/${photo.proxyPath}`).slice(-2)]).toEqual([
      0xff, 0xd9,
    ]);
    expect(database.editSettings.get(photo.settingsId)).toBeDefined();
  }
}

const isConfirmed = ({ messages }) => messages.store.getState().confirmation !== null;

test("an interrupted import keeps every photo that had appeared", async () => {
  for await (const { killed, restarted } of killAtEveryWrite(
    () => {},
    (runtime) => addPhotos(runtime, 3),
  )) {
    expect(getPhotoNames(restarted)).toEqual(getPhotoNames(killed));
    expectCompleteRecords(restarted);
  }
});

test("an interrupted share neither loses nor repeats a photo", async () => {
  const names = ["a.jpg", "b.jpg", "c.jpg"];
  const share = ({ device }) =>
    names.forEach((name) => device.files.set(SHARED_DIRECTORY_URI + name, createJpegBytes()));
  for await (const { restarted } of killAtEveryWrite(share, receiveSharedPhotos)) {
    await receiveSharedPhotos(restarted);
    expect(getPhotoNames(restarted).sort()).toEqual(names);
    expectCompleteRecords(restarted);
  }
});

test("an interrupted removal removes exactly the photos that had disappeared", async () => {
  const removeFirstTwo = (runtime, photos) => removePhotos(runtime, photos.slice(0, 2));
  for await (const { killed, restarted } of killAtEveryWrite(
    (runtime) => addPhotos(runtime, 3),
    removeFirstTwo,
  )) {
    expect(getPhotoNames(restarted)).toEqual(getPhotoNames(killed));
    expectCompleteRecords(restarted);
  }
});

test("an interrupted batch apply changes every photo once confirmed, and none before", async () => {
  const applyTint = (runtime, photos) =>
    applyToPhotos(runtime, Object.fromEntries(photos.map(({ id }) => [id, { tint: 20 }])));
  for await (const { killed, restarted } of killAtEveryWrite(
    (runtime) => addPhotos(runtime, 3),
    applyTint,
  )) {
    const tints = restarted.database.editSettings.getAll().map((settings) => settings.tint);
    expect(tints).toEqual(isConfirmed(killed) ? [20, 20, 20] : [0, 0, 0]);
  }
});
