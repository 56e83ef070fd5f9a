const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find((project) => project.displayName === "native"),
  displayName: "corpus",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/corpus/*.corpus.js"],
  testTimeout,
  verbose: true,
};
