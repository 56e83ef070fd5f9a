// Playwright calls the function that startServer returns as the teardown.
module.exports = require("./server").startServer;
