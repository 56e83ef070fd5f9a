const { chromium } = require("@playwright/test");
const which = require("which");
const { BASE_URL } = require("./server");

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome", "chrome"];

const PHONE_OPTIONS = {
  baseURL: BASE_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
  colorScheme: "dark",
};

function findChromium() {
  const commandPaths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? commandPaths.find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // Software WebGL gives the same pixels on every machine. Compositing through it is slow.
    args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
  };
}

function launchBrowser(options) {
  return chromium.launch({ ...getLaunchOptions(), ...options });
}

/** Opens a page with empty storage. `options` override PHONE_OPTIONS. */
function createPhonePage(browser, options) {
  return browser.newPage({ ...PHONE_OPTIONS, ...options });
}

module.exports = { PHONE_OPTIONS, createPhonePage, getLaunchOptions, launchBrowser };
