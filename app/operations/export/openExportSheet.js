/**
 * Shows the export options. Without a `sheetRequest` they are for the selected photos.
 *
 * @param {object} [sheetRequest]
 * @param {string} [sheetRequest.currentPhotoId] The photo in the editor, which is offered first.
 * @param {string[]} [sheetRequest.remainingPhotoIds] The only photos to export, after a failed job.
 * @param {object} [sheetRequest.initialOptions] Replaces the defaults from Settings.
 */
export function openExportSheet({ exporting }, sheetRequest = {}) {
  exporting.store.setState({ sheetRequest, isAccessDenied: false });
}
