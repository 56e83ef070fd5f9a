import { createEditSettings } from "../../app/operations/edits/createEditSettings";
import { getProxyPath } from "../../app/operations/photos/writeProxy";
import { createDatabase } from "../../app/storage/createDatabase";
import { createId } from "../../app/utils/createId";
import { DEFAULT_PREFERENCES } from "../../app/utils/session/options";
import { getLocalUri, writeLocalFile } from "../files/localFiles";
import { formatLookCube, SAMPLE_LOOKS } from "../samples/sampleLuts";
import { createSamplePhotos } from "../samples/samplePhotos";
import { fileSystem } from "../services/fileSystem";
import { storage } from "../services/storage";

const SEEDED_LUT_SIZE = 9;

/** Opens the app's database with writers that ignore the failure conditions. */
async function openDatabase() {
  const services = {
    storage: { ...storage, setItem: async (key, value) => localStorage.setItem(key, value) },
    fileSystem: { ...fileSystem, writeBytes: writeLocalFile },
  };
  const database = createDatabase(services, () => {});
  await Promise.all(Object.values(database).map((collection) => collection.load()));
  return database;
}

async function storeContent(collection, record, content) {
  const stagingUri = getLocalUri(`staging/${record.id}`);
  await writeLocalFile(stagingUri, content);
  await collection.storeFile(record, stagingUri);
}

function createPhotoRecord({ file, width, height }, index) {
  const id = createId();
  return {
    id,
    fileName: file.name,
    sourceUri: `content://samples/${file.name}`,
    localCopyPath: `photos/${id}.jpg`,
    proxyPath: getProxyPath(id, DEFAULT_PREFERENCES.proxySize),
    width,
    height,
    orientation: 1,
    format: "jpeg",
    assumeAdobeRgb: false,
    addedAt: new Date(Date.now() + index).toISOString(),
    settingsId: createId(),
    selected: false,
    exportState: "none",
    lastError: null,
  };
}

function createLutRecord(look, index) {
  const id = createId();
  const repetition = Math.floor(index / SAMPLE_LOOKS.length);
  return {
    id,
    name: repetition === 0 ? look.name : `${look.name} ${repetition + 1}`,
    kind: "3D",
    size: SEEDED_LUT_SIZE,
    domainMin: [0, 0, 0],
    domainMax: [1, 1, 1],
    filePath: `luts/${id}.cube`,
    isBuiltIn: false,
    importedAt: new Date().toISOString(),
    sortIndex: index + 1,
  };
}

/** Fills the gallery up to `totalCount` photos, without decoding any. */
export async function seedPhotos(totalCount) {
  const { photos, editSettings } = await openDatabase();
  const startIndex = photos.getAll().length;
  const samples = await createSamplePhotos(totalCount - startIndex, "Sample", startIndex);
  const records = await Promise.all(
    samples.map(async (sample, index) => {
      const record = createPhotoRecord(sample, index);
      await writeLocalFile(fileSystem.getDocumentUri(record.proxyPath), sample.file);
      await storeContent(photos, record, sample.file);
      return record;
    }),
  );
  await editSettings.add(records.map(createEditSettings));
  await photos.add(records);
}

/** Fills the library up to `totalCount` LUTs, not counting the starter. */
export async function seedLuts(totalCount) {
  const { luts } = await openDatabase();
  const startIndex = luts.getAll().filter((lut) => !lut.isBuiltIn).length;
  const records = await Promise.all(
    Array.from({ length: totalCount - startIndex }, async (_, offset) => {
      const index = startIndex + offset;
      const look = SAMPLE_LOOKS[index % SAMPLE_LOOKS.length];
      const record = createLutRecord(look, index);
      await storeContent(luts, record, formatLookCube(look, SEEDED_LUT_SIZE));
      return record;
    }),
  );
  await luts.add(records);
}
