const { defineConfig } = require("@playwright/test");
const { getLaunchOptions, PHONE_OPTIONS } = require("./test/e2e/helpers/browser");

module.exports = defineConfig({
  projects: [
    { name: "acceptance", testDir: "test/acceptance" },
    { name: "flows", testDir: "test/e2e" },
  ],
  testMatch: "*.spec.js",
  globalSetup: "./test/e2e/helpers/globalSetup.js",
  outputDir: process.env.PRINTLIGHT_TEST_OUTPUT ?? "test-results",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
