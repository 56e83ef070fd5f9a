// Runs every *.corpus.js check of this directory on a corpus, and prints their summaries last.
const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const [directoryArgument] = process.argv.slice(2);
// npm runs a script in the project root, and records the caller's directory in INIT_CWD.
const corpusDirectory = path.resolve(process.env.INIT_CWD ?? ".", directoryArgument ?? "");
if (directoryArgument === undefined || !fs.existsSync(corpusDirectory)) {
  console.error("Usage: npm run test:corpus -- DIRECTORY, where DIRECTORY exists");
  process.exit(2);
}

const summaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "printlight-corpus-"));
const { status } = spawnSync(
  process.execPath,
  [require.resolve("jest/bin/jest"), "--config", path.join(__dirname, "jest.config.js")],
  {
    stdio: "inherit",
    env: { ...process.env, CORPUS_DIRECTORY: corpusDirectory, SUMMARY_DIRECTORY: summaryDirectory },
  },
);

// In reverse order of name, which keeps the LUT summary last.
for (const name of fs.readdirSync(summaryDirectory).sort().reverse()) {
  console.log(fs.readFileSync(path.join(summaryDirectory, name), "utf8"));
}
fs.rmSync(summaryDirectory, { recursive: true });
process.exitCode = status ?? 1;
