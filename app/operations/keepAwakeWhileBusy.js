/** Keeps the screen on during any import or export, because a locked phone suspends the app. */
export function keepAwakeWhileBusy({ services, gallery, library, exporting }) {
  let wasBusy = false;

  function updateKeepAwake() {
    const isBusy =
      gallery.store.getState().importProgress.totalCount > 0 ||
      library.store.getState().importTask !== null ||
      exporting.store.getState().isRunning;
    if (isBusy === wasBusy) return;
    wasBusy = isBusy;
    // Android rejects the call while the app has no activity, and then has no screen to keep on.
    services.system.setKeepAwake(isBusy).catch(() => {});
  }

  [gallery, library, exporting].forEach(({ store }) => store.subscribe(updateKeepAwake));
}
