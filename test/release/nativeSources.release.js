const { execFileSync, spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { PROJECT_DIRECTORY } = require("./releaseFiles");

const PROCESS_OPTIONS = { cwd: PROJECT_DIRECTORY, encoding: "utf8" };

function resolveAutolinking(platform) {
  const script = require.resolve("expo/bin/autolinking");
  const args = [script, "resolve", "--platform", platform, "--json"];
  return JSON.parse(execFileSync(process.execPath, args, PROCESS_OPTIONS));
}

test.each(["apple", "android"])("both local modules autolink on %s", (platform) => {
  const packageNames = resolveAutolinking(platform).modules.map((entry) => entry.packageName);
  expect(packageNames).toEqual(expect.arrayContaining(["photo-codec", "platform-files"]));
});

test.each(fs.readdirSync(path.join(PROJECT_DIRECTORY, "patches")))("%s is applied", (name) => {
  const args = ["apply", "--reverse", "--check", `patches/${name}`];
  expect(spawnSync("git", args, PROCESS_OPTIONS)).toMatchObject({ status: 0 });
});

test("iOS builds the patched picker from source instead of linking its precompiled framework", () => {
  expect(resolveAutolinking("apple").configuration.buildFromSource).toContain("expo-image-picker");
});
