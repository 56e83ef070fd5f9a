// CommonJS, so that Playwright tests and plain Node scripts load the same files.
module.exports = {
  ...require("./app"),
  ...require("./browser"),
  ...require("./fixtures"),
  ...require("./pickers"),
  ...require("./pixels"),
  ...require("./problems"),
  ...require("./server"),
  ...require("./storedRecords"),
  ...require("./testFiles"),
  ...require("./touch"),
};
