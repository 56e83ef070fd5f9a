import { writeFileSync } from "node:fs";
import path from "node:path";

export function getCorpusPath(...segments) {
  return path.join(process.env.CORPUS_DIRECTORY, ...segments);
}

/** Hands run.js one line to print after Jest's report. */
export function writeSummary(checkName, line) {
  writeFileSync(path.join(process.env.SUMMARY_DIRECTORY, checkName), line);
}
