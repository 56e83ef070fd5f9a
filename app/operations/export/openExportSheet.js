/** `currentPhotoId` is the photo in the editor, or null when only the selection can be exported. */
export function openExportSheet({ exporting }, { currentPhotoId = null } = {}) {
  exporting.store.setState({ sheetRequest: { currentPhotoId }, isAccessDenied: false });
}
