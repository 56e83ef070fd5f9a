import { createId } from "../../utils/createId";
import { pickEditValues } from "../../utils/edit/editValues";
import { createOutputNames } from "../../utils/export/createOutputNames";
import { EXPORT_FORMATS } from "../../utils/session/options";
import { EXPORT_DIRECTORY } from "./currentJob";

/**
 * Returns an ExportJob that captures each photo's edit and a copy of its LUT, so that nothing done
 * later changes the result. `options` is `{ format, quality, maxSize, destination, saveToAlbum,
 * includeLocation }`.
 */
export async function createExportJob({ services, database }, photos, options) {
  const { extension } = EXPORT_FORMATS.find((format) => format.value === options.format);
  const outputNames = createOutputNames(
    photos.map((photo) => photo.fileName),
    extension,
  );
  const edits = photos.map((photo) => pickEditValues(database.editSettings.get(photo.settingsId)));
  const usedLutIds = new Set(edits.map((values) => values.lutId));
  const lutCopies = await copyLuts(
    services.fileSystem,
    database.luts.getAll().filter(({ id }) => usedLutIds.has(id)),
  );
  const items = edits.map((values, index) => ({
    outputName: outputNames[index],
    values,
    lut: lutCopies.get(values.lutId) ?? null,
  }));

  return {
    id: createId(),
    photoIds: photos.map((photo) => photo.id),
    ...options,
    status: "pending",
    done: 0,
    failed: 0,
    startedAt: new Date().toISOString(),
    items: Object.fromEntries(photos.map((photo, index) => [photo.id, items[index]])),
    withoutAlbumCount: 0,
    incompleteMetadataNames: [],
    interruptedPhotoId: null,
  };
}

async function copyLuts(fileSystem, luts) {
  const copiesById = new Map();
  for (const { id, filePath, inputSpace } of luts) {
    const copyPath = `${EXPORT_DIRECTORY}/luts/${id}.cube`;
    try {
      await fileSystem.copyFile(
        fileSystem.getDocumentUri(filePath),
        fileSystem.getDocumentUri(copyPath),
      );
      copiesById.set(id, { id, filePath: copyPath, inputSpace });
    } catch {
      // A full disk must fail single photos, with Retry, and not the start of the job.
      copiesById.set(id, { id, filePath, inputSpace });
    }
  }
  return copiesById;
}
