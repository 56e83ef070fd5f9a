export default {
  async compare({ page, launchWithPhotos, captureState, tapButtons, suspendCalls }) {
    await launchWithPhotos(12, { luts: 8 });
    await tapButtons("Select", "Select all", "Compare looks");
    await captureState("compare-four-looks");
    for (const index of [4, 3]) await page.getByRole("checkbox").nth(index).tap();
    await page.getByRole("button", { name: "Apply Daylight Print" }).tap();
    await captureState("compare-applied");
    for (const index of [2, 1]) await page.getByRole("checkbox").nth(index).tap();
    await page.getByText("Undo").waitFor({ state: "detached" });
    await captureState("compare-empty");
    await tapButtons("Back", "Apply settings");
    await page.getByRole("switch", { name: "Match brightness" }).tap();
    await captureState("batch-match-brightness");
    await suspendCalls(page, "fileSystem.readBytes", { skipCount: 3 });
    await page.getByRole("button", { name: /^Apply to/ }).tap();
    await captureState("batch-matching-brightness");
  },
};
