const { spawn } = require("node:child_process");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");

const PROJECT_ROOT = path.resolve(__dirname, "../../..");
const PORT = process.env.PRINTLIGHT_PORT ?? "8790";
const BASE_URL = `http://localhost:${PORT}`;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

function isServerRunning() {
  return fetch(`${BASE_URL}/fileServiceWorker.js`, { method: "HEAD" }).then(
    (response) => response.ok,
    () => false,
  );
}

async function spawnServer(expoOptions) {
  // Detached, so that one signal to the process group stops npm, Expo and Metro's workers.
  const server = spawn("npm", ["run", "dev", "--", "--port", PORT, ...expoOptions], {
    cwd: PROJECT_ROOT,
    detached: true,
    stdio: ["ignore", "ignore", "inherit"],
    // CI turns Metro's file watcher off.
    env: { ...process.env, CI: "1" },
  });
  const hasExited = () => server.exitCode !== null || server.signalCode !== null;
  function stopServer() {
    process.off("exit", stopServer);
    if (!hasExited()) process.kill(-server.pid);
  }
  process.on("exit", stopServer);

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerRunning())) {
    if (hasExited() || Date.now() > deadline)
      throw new Error(`The dev server did not start on port ${PORT}`);
    await sleep(POLL_INTERVAL_MS);
  }
  return stopServer;
}

/** Builds the bundle, so that the first page load does not spend its timeout on that. */
async function buildBundle() {
  const html = await (await fetch(BASE_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, BASE_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed: ${body.slice(0, 2000)}`);
}

/** Starts the dev server, or reuses one on PRINTLIGHT_PORT. Returns a function that undoes this. */
async function startServer({ isProduction = false } = {}) {
  const expoOptions = isProduction ? ["--no-dev"] : [];
  const stopServer = (await isServerRunning()) ? () => {} : await spawnServer(expoOptions);
  await buildBundle();
  return stopServer;
}

module.exports = { BASE_URL, startServer };
