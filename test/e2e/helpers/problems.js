const { BASE_URL } = require("./server");

/** Messages that the browser or a library logs, and that app code cannot prevent. */
const IGNORED_MESSAGES = [
  // Chromium's note on every readPixels call.
  /GPU stall due to ReadPixels/,
];

function isExternalUrl(url) {
  const { host } = new URL(url);
  return host !== "" && host !== new URL(BASE_URL).host;
}

/** Returns a live list of console errors and warnings, page errors and requests to other hosts. */
function collectProblems(page) {
  const problems = [];
  page.on("pageerror", (error) => problems.push(`Page error: ${error.stack ?? error}`));
  page.on("console", (message) => {
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (["error", "warning"].includes(message.type()) && !isIgnored) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  page.context().on("request", (request) => {
    if (isExternalUrl(request.url())) problems.push(`External request: ${request.url()}`);
  });
  page.on("websocket", (socket) => {
    if (isExternalUrl(socket.url())) problems.push(`External WebSocket: ${socket.url()}`);
  });
  return problems;
}

module.exports = { collectProblems };
