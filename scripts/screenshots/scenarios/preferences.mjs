export default {
  async settings({ page, launchWithPhotos, captureState, tapButtons, setConditions }) {
    await launchWithPhotos(3);
    await tapButtons("Settings");
    await captureState("settings-defaults");
    await page.getByText(/^Printlight \d/).scrollIntoViewIfNeeded();
    await captureState("settings-storage-and-privacy");
    await setConditions(page, { failStorageWrite: true });
    await page.getByRole("switch").tap();
    await captureState("anywhere-write-failure");
  },

  async errors({ page, problems, launchApp, captureState, tapButtons }) {
    await launchApp({ fail: "storage.getItem" });
    await page.getByText("Try again", { exact: true }).waitFor();
    await captureState("anywhere-read-failure");
    await launchApp();
    // React throws when Settings renders an object as text.
    await page.evaluate(() =>
      Object.assign(window.printlightDev.services.system, { appVersion: {} }),
    );
    await page.addStyleTag({
      content: "#error-toast, #error-overlay { display: none !important }",
    });
    await tapButtons("Settings");
    await page.getByText("Restart", { exact: true }).waitFor();
    await captureState("anywhere-render-error");
    problems.length = 0;
  },
};
