import { TEMPORARY_DIRECTORY } from "../../utils/files/withTemporaryFile";
import { DEFAULT_PREFERENCES } from "../../utils/session/options";
import { recoverExportJob } from "../export/recoverExportJob";
import { repairEditSettings } from "./repairEditSettings";
import { seedStarterLut } from "./seedStarterLut";

const RECOVERY_TEXT =
  "Some saved data was damaged. Your photos and LUTs were recovered, but check your edits, presets and settings.";

/** Loads and repairs everything that the first screen needs. Rejects when storage cannot be read. */
export async function loadStoredData(runtime) {
  const { services, database, messages, thumbnails, gallery } = runtime;
  const { fileSystem, platformFiles } = services;

  await Promise.all([
    platformFiles.excludeFromBackup(fileSystem.getDocumentUri("")),
    fileSystem.deleteEntry(fileSystem.getCacheUri(TEMPORARY_DIRECTORY)),
    thumbnails.loadIndex(),
    ...Object.values(database).map(async (collection) => {
      const { isDamaged } = await collection.load();
      if (isDamaged) messages.showAlert(RECOVERY_TEXT);
    }),
  ]);

  const [missingPhotoIds] = await Promise.all([
    database.photos.reconcileWithFiles(),
    database.luts.reconcileWithFiles(),
  ]);
  gallery.store.setState({
    missingPhotoIds: new Set(missingPhotoIds),
    isSelecting: database.photos.getAll().some((photo) => photo.selected),
  });

  if (!database.preferences.get(DEFAULT_PREFERENCES.id))
    await database.preferences.add([DEFAULT_PREFERENCES]);
  await seedStarterLut(runtime);
  await repairEditSettings(runtime);
  await recoverExportJob(runtime);
}
