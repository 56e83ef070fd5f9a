import { useState } from "react";
import { listSourcePhotos } from "../../operations/edits/listSourcePhotos";
import { isEdited } from "../../utils/edit/editValues";
import { useRuntime } from "../useRuntime";

function listSourcesByKind(runtime, samplePhoto) {
  return {
    photo: listSourcePhotos(runtime).map(({ photo, values }) => ({
      kind: "photo",
      id: photo.id,
      name: photo.fileName,
      photo,
      values,
    })),
    preset: runtime.database.presets
      .getAll()
      .map(({ id, name, values }) => ({ kind: "preset", id, name, photo: samplePhoto, values })),
  };
}

/** The photos and presets that a batch can copy from. Presets are shown on `samplePhoto`. */
export function useBatchSources(samplePhoto) {
  const runtime = useRuntime();
  const [sourcesByKind] = useState(() => listSourcesByKind(runtime, samplePhoto));
  const [firstPhoto] = sourcesByKind.photo;
  const [firstPreset] = sourcesByKind.preset;
  const hasEditedPhoto = isEdited(firstPhoto.values);
  const [source, selectSource] = useState(
    hasEditedPhoto ? firstPhoto : (firstPreset ?? firstPhoto),
  );

  return {
    source,
    sources: sourcesByKind[source.kind],
    hasEditedPhoto,
    hasPresets: Boolean(firstPreset),
    selectSource,
    selectKind: (kind) => selectSource(sourcesByKind[kind][0]),
  };
}
