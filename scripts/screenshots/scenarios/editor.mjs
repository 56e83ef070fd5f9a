function tapRole(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last().tap();
}

export default {
  async editorTabs({
    page,
    launchWithPhotos,
    captureState,
    tapButtons,
    getTile,
    setSlider,
    tapTouch,
  }) {
    await launchWithPhotos(6, { luts: 12 });
    await getTile(0).tap();
    await captureState("editor-none-and-nothing-to-paste");
    await tapRole(page, "radio", "Daylight Print");
    await setSlider(page, "Intensity", 85);
    await captureState("editor-look");
    await page.getByRole("tab", { name: "Light" }).tap();
    await setSlider(page, "Exposure", 0.35);
    await setSlider(page, "Temperature", -14);
    await tapRole(page, "switch", "Histogram");
    await captureState("editor-light-and-histogram");
    await tapRole(page, "switch", "Histogram");
    await page.getByRole("tab", { name: "Film" }).tap();
    await setSlider(page, "Rolloff", 60);
    await setSlider(page, "Halation", 70);
    await captureState("editor-film");
    await tapRole(page, "switch", "Show original");
    await captureState("editor-original");
    await tapRole(page, "switch", "Show original");
    await tapTouch(page, page.getByTestId("preview-box"), { tapCount: 2 });
    await captureState("editor-zoomed");
    await tapButtons("Show all LUTs");
    await captureState("editor-lut-grid");
  },

  async editorPortrait({ page, launchWithPhotos, captureState, getTile, readStoredRecords }) {
    await launchWithPhotos(14, { luts: 12 });
    const photos = await readStoredRecords(page, "photos");
    await getTile(
      Math.max(
        0,
        photos.findIndex(({ width, height }) => height > width),
      ),
    ).tap();
    await tapRole(page, "radio", "Daylight Print");
    await captureState("editor-portrait");
  },

  async editorFailures({ page, launchWithPhotos, captureState, tapButtons, getTile, ...helpers }) {
    await launchWithPhotos(1);
    await getTile(0).locator("img").waitFor();
    await helpers.restartApp(page);
    await getTile(0).locator("img").waitFor();
    await helpers.suspendCalls(page, "fileSystem.readBytes");
    await helpers.suspendCalls(page, "photoCodec.decodePhoto");
    await getTile(0).tap();
    await captureState("editor-loading");
    await helpers.failCalls(page, "photoCodec.decodePhoto", { code: "ERR_PHOTO_DECODE" });
    await helpers.resumeCalls(page, "photoCodec.decodePhoto");
    await helpers.resumeCalls(page, "fileSystem.readBytes");
    await captureState("editor-decode-failure");
    await helpers.failCalls(page, "fileSystem.readBytes");
    await tapButtons("Photo information");
    await captureState("information-unreadable");
  },

  async information({ launchApp, captureState, tapButtons }) {
    await launchApp({ photos: 1 });
    await tapButtons("Sample_0001.jpg", "Photo information");
    await captureState("information");
  },

  async presets({
    page,
    launchWithPhotos,
    captureState,
    tapButtons,
    getTile,
    patchStoredRecords,
    readStoredRecords,
  }) {
    await launchWithPhotos(3, { luts: 4 });
    await getTile(0).tap();
    await tapButtons("Presets");
    await captureState("presets-empty");
    await tapButtons("Close");
    for (const [index, name] of ["Blue hour", "Wedding, warm and soft", "Street"].entries()) {
      await page
        .getByRole("radio")
        .nth(index + 1)
        .tap();
      await tapButtons("Presets", "Save current settings");
      await page.getByLabel("Name").fill(name);
      if (index === 0) await captureState("presets-new");
      await tapButtons("Save");
    }
    await page.getByText("Preset saved").last().waitFor();
    const [, , { values }] = await readStoredRecords(page, "presets");
    await patchStoredRecords(page, "presets", {
      2: { values: { ...values, lutId: "deleted", rolloff: 30 } },
    });
    await getTile(0).tap();
    await tapButtons("Presets");
    await captureState("presets-list");
    await tapButtons("More for Street");
    await captureState("presets-details");
    await tapButtons("Delete", "Cancel", "Close", "Back", "Select", "Select all", "Apply settings");
    await tapRole(page, "radio", "From a preset");
    await captureState("batch-from-preset");
  },
};
