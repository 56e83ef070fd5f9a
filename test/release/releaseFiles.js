const fs = require("node:fs");
const path = require("node:path");

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

/** Returns the absolute path of a file that buildRelease.js generated. */
function getReleasePath(relativePath) {
  return path.join(process.env.RELEASE_DIRECTORY, relativePath);
}

function readReleaseFile(relativePath) {
  return fs.readFileSync(getReleasePath(relativePath), "utf8");
}

/** Returns `{ bundle, assets }` as `expo export` describes them. */
function readExportMetadata(platform) {
  return JSON.parse(readReleaseFile("dist/metadata.json")).fileMetadata[platform];
}

/** Returns each source file in a platform's bundle, with its path from the project directory. */
function readBundledSources(platform) {
  const sourceMap = JSON.parse(readReleaseFile(`dist/${readExportMetadata(platform).bundle}.map`));
  return sourceMap.sources.map((source, index) => ({
    filePath: source.replace(PROJECT_DIRECTORY, "").replace(/^\//, ""),
    text: sourceMap.sourcesContent[index],
  }));
}

module.exports = {
  PROJECT_DIRECTORY,
  getReleasePath,
  readBundledSources,
  readExportMetadata,
  readReleaseFile,
};
