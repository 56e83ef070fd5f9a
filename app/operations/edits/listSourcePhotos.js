import { isEdited } from "../../utils/edit/editValues";

/** Returns `{ photo, values }` for every photo: edited ones first, the latest edit leading. */
export function listSourcePhotos({ database }) {
  const sources = database.photos
    .getAll()
    .map((photo) => ({ photo, values: database.editSettings.get(photo.settingsId) }));
  const editedSources = sources
    .filter(({ values }) => isEdited(values))
    .sort(
      (first, second) => Date.parse(second.values.updatedAt) - Date.parse(first.values.updatedAt),
    );
  return [...editedSources, ...sources.filter(({ values }) => !isEdited(values))];
}
