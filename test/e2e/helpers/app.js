const { BASE_URL } = require("./server");

const LAUNCH_TIMEOUT_MS = 60_000;

function waitForLaunch(page) {
  return page.waitForFunction(() => "printlightDev" in window, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Launches the app with the URL `parameters` of docs/development.md, such as { photos: 490 }. */
async function openApp(page, parameters = {}) {
  // Metro's sockets get no server, so that saving a source file does not reload a running test.
  await page.routeWebSocket(
    (url) => url.host === new URL(BASE_URL).host,
    () => {},
  );
  await page.goto(`${BASE_URL}/?${new URLSearchParams({ download: false, ...parameters })}`);
  await waitForLaunch(page);
}

/** Kills and relaunches the app. Stored data and conditions remain. */
async function restartApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

/** Disconnects the page once it has the assets that a phone holds in the app bundle. */
async function enableAirplaneMode(page) {
  await page.getByRole("button").first().waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.context().setOffline(true);
}

/** Returns `(page, ...args)` → the result of that method of `window.printlightDev`. */
function bindDevMethod(methodName) {
  return (page, ...args) =>
    page.evaluate((call) => window.printlightDev[call.methodName](...call.args), {
      methodName,
      args,
    });
}

const setConditions = bindDevMethod("setConditions");
const pressBackButton = bindDevMethod("pressBackButton");
const getCalls = bindDevMethod("getCalls");
const clearCalls = bindDevMethod("clearCalls");
const failCalls = bindDevMethod("failCalls");
const suspendCalls = bindDevMethod("suspendCalls");
const resumeCalls = bindDevMethod("resumeCalls");
const listSavedFiles = bindDevMethod("listSavedFiles");
const readStoredRecords = bindDevMethod("readStoredRecords");

/** Resolves to the bytes of an entry of `listSavedFiles`, as a Buffer. */
async function readSavedFile(page, { uri }) {
  const base64 = await page.evaluate(async (fileUri) => {
    const bytes = await window.printlightDev.services.fileSystem.readBytes(fileUri);
    return bytes.toBase64();
  }, uri);
  return Buffer.from(base64, "base64");
}

module.exports = {
  clearCalls,
  enableAirplaneMode,
  failCalls,
  getCalls,
  listSavedFiles,
  openApp,
  pressBackButton,
  readSavedFile,
  readStoredRecords,
  restartApp,
  resumeCalls,
  setConditions,
  suspendCalls,
};
