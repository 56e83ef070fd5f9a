// Usage: npm run screenshots -- PHOTO_DIRECTORY [--only NAME_PREFIX] [--device 390x844] [--output DIRECTORY]
// Runs every scenario in scenarios/ on each device. Exits non-zero if the app logs an error or a
// warning, or requests another host.

import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import helpers from "../../test/e2e/helpers/index.js";
import { createDriver } from "./createDriver.mjs";

const DEVICES = {
  "360x640": { viewport: { width: 360, height: 640 }, textScale: 100 },
  "390x844": { viewport: { width: 390, height: 844 }, textScale: 100 },
  "430x932": { viewport: { width: 430, height: 932 }, textScale: 100 },
  "360x640-large-text": { viewport: { width: 360, height: 640 }, textScale: 130 },
};
const SCENARIO_DIRECTORY = new URL("scenarios/", import.meta.url);
const PHOTO_EXTENSION = /\.(jpe?g|png|heic)$/i;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: "string", multiple: true, default: [""] },
    device: { type: "string", multiple: true, default: Object.keys(DEVICES) },
    output: { type: "string", default: "screenshots" },
  },
});

function listPhotoPaths(photoDirectory) {
  const fileNames = photoDirectory
    ? readdirSync(photoDirectory).filter((name) => PHOTO_EXTENSION.test(name))
    : [];
  if (fileNames.length < 6)
    throw new Error("PHOTO_DIRECTORY must hold at least 6 JPEG, PNG or HEIC files");
  return fileNames.map((name) => path.resolve(photoDirectory, name));
}

/** Each file's default export maps a scenario's name to an async function of the driver. */
async function loadScenarios() {
  const modules = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map((name) => import(new URL(name, SCENARIO_DIRECTORY))),
  );
  return modules
    .flatMap((module) => Object.entries(module.default))
    .filter(([name]) => options.only.some((prefix) => name.startsWith(prefix)));
}

async function runScenario({ browser, deviceName, photoPaths, scenario }) {
  const { viewport, textScale } = DEVICES[deviceName];
  const page = await helpers.createPhonePage(browser, { viewport, deviceScaleFactor: 2 });
  const problems = helpers.collectProblems(page);
  const outputDirectory = path.join(options.output, deviceName);
  await scenario(createDriver({ page, problems, photoPaths, textScale, outputDirectory })).catch(
    (error) => problems.push(error.stack),
  );
  await page.close();
  return problems;
}

const photoPaths = listPhotoPaths(positionals[0]);
const scenarios = await loadScenarios();
const stopServer = await helpers.startServer();
const browser = await helpers.launchBrowser();
for (const deviceName of options.device) {
  for (const [name, scenario] of scenarios) {
    const problems = await runScenario({ browser, deviceName, photoPaths, scenario });
    console.log(
      [
        `${problems.length === 0 ? "ok  " : "FAIL"} ${deviceName} ${name}`,
        ...new Set(problems),
      ].join("\n  "),
    );
    if (problems.length > 0) process.exitCode = 1;
  }
}
await browser.close();
stopServer();
