export function startSelection({ gallery }) {
  gallery.store.setState({ isSelecting: true });
}

export function endSelection(runtime) {
  runtime.gallery.store.setState({ isSelecting: false });
  return setAllSelected(runtime, false);
}

export function toggleSelected(runtime, photoId) {
  const { photos } = runtime.database;
  startSelection(runtime);
  return photos.patch({ [photoId]: { selected: !photos.get(photoId).selected } });
}

export function setAllSelected({ database: { photos } }, selected) {
  const changedPhotos = photos.getAll().filter((photo) => photo.selected !== selected);
  return photos.patch(Object.fromEntries(changedPhotos.map((photo) => [photo.id, { selected }])));
}
