module.exports = {
  globalSetup: "./buildRelease.js",
  globalTeardown: "./deleteRelease.js",
  // The suffix keeps these files out of `npm test`.
  testMatch: ["<rootDir>/*.release.js"],
  transform: {},
};
