const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { PROJECT_DIRECTORY } = require("./releaseFiles");

const PREBUILD_INPUTS = ["app.config.js", "assets", "modules", "package.json", "plugins"];

function runExpo(args, cwd) {
  const env = {
    ...process.env,
    CI: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    NODE_ENV: "production",
    PRINTLIGHT_DEVELOPMENT: "",
  };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd,
    env,
    stdio: "pipe",
  });
}

function exportBundles(releaseDirectory) {
  const platformArgs = ["--platform", "ios", "--platform", "android"];
  const outputArgs = ["--source-maps", "--output-dir", path.join(releaseDirectory, "dist")];
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = os.platform() === "linux" && os.arch() !== "x64" ? ["--no-bytecode"] : [];
  runExpo(["export", ...platformArgs, ...outputArgs, ...bytecodeArgs], PROJECT_DIRECTORY);
}

/** Works on a copy, since prebuild writes ios/ and android/ and may edit package.json. */
function generateNativeProjects(releaseDirectory) {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(releaseDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(releaseDirectory, "node_modules"),
    "junction",
  );
  runExpo(["prebuild", "--no-install"], releaseDirectory);
}

module.exports = function buildRelease() {
  const releaseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "printlight-release-"));
  process.env.RELEASE_DIRECTORY = releaseDirectory;
  generateNativeProjects(releaseDirectory);
  exportBundles(releaseDirectory);
};
