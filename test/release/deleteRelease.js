const fs = require("node:fs");

module.exports = function deleteRelease() {
  fs.rmSync(process.env.RELEASE_DIRECTORY, { recursive: true });
};
