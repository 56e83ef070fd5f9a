const ENCODE = "jpegEncoder.encodeJpeg";
const EXPORT_TIMEOUT = { timeout: 120_000 };

export default {
  async exportOptions({
    page,
    launchWithPhotos,
    captureState,
    tapButtons,
    getTile,
    setConditions,
  }) {
    await launchWithPhotos(3);
    await getTile(0).tap();
    await tapButtons("Export");
    await captureState("export-options");
    await tapButtons("Close");
    await setConditions(page, { heicEncoder: false, access: "denied" });
    await tapButtons("Export", "Export 1 photo");
    await captureState("export-heic-unavailable-and-access-denied");
    await tapButtons("Close");
    await setConditions(page, { heicEncoder: true, access: "add-only", lowStorage: true });
    await tapButtons("Export");
    await captureState("export-low-storage");
    await tapButtons("Export 1 photo");
    await captureState("export-nothing-exported");
    await setConditions(page, { lowStorage: false });
    await tapButtons("Retry");
    await page.getByText("1 photo exported").waitFor(EXPORT_TIMEOUT);
    await captureState("export-saved-without-album");
  },

  async exportJob({ page, launchWithPhotos, captureState, tapButtons, ...helpers }) {
    await launchWithPhotos(5);
    await tapButtons("Select", "Select all", "Export");
    await page.getByRole("radio", { name: "2048" }).tap();
    await helpers.suspendCalls(page, ENCODE, { skipCount: 1 });
    await tapButtons("Export 5 photos");
    await page.getByText("1 of 5 done").waitFor(EXPORT_TIMEOUT);
    await captureState("export-running");
    await helpers.setConditions(page, { background: true });
    await helpers.resumeCalls(page, ENCODE);
    await page.getByText("Export paused").waitFor(EXPORT_TIMEOUT);
    await captureState("export-paused");
    await helpers.launchApp();
    await page.getByText("Resume export?").waitFor();
    await captureState("export-resume");
    await helpers.failCalls(page, ENCODE, { code: "ERR_JPEG_ENCODE", count: 2 });
    await tapButtons("Resume");
    await page.getByText("3 of 5 exported").waitFor(EXPORT_TIMEOUT);
    await captureState("export-failures");
    await tapButtons("Retry");
    await page.getByText("5 photos exported").waitFor(EXPORT_TIMEOUT);
    await captureState("export-finished");
    await helpers.suspendCalls(page, ENCODE);
    await tapButtons("Done", "Export", "Export 5 photos", "Cancel");
    await captureState("export-cancelling");
  },
};
