import { assertNotAborted } from "../../utils/async/assertNotAborted";
import { createTimeSlicer } from "../../utils/async/createTimeSlicer";
import { CodedError } from "../../utils/CodedError";
import { createId } from "../../utils/createId";
import {
  MAX_DIRECTORY_DEPTH,
  MAX_ENTRY_COUNT,
  MAX_LUT_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from "../../utils/lut/lutLimits";
import { describeFailure } from "./importFailures";

/**
 * A file that may hold a LUT, found but not yet read.
 * @typedef {object} LutSource
 * @property {string | null} fileName
 * @property {string[]} directoryNames The pack, then its subdirectories. Empty for a single file.
 * @property {Function} withFile Calls its argument with the URI of a local copy, which it may move.
 */

const FATAL_CODES = ["ERR_ABORTED", "ERR_TOO_MANY_LUTS", "ERR_TOO_MANY_ENTRIES"];

export function assertWithinLimit(code, value, limit) {
  if (value > limit) throw new CodedError(code, `Value ${value} exceeds the limit ${limit}`);
}

export function assertDirectoryDepth([, ...subdirectoryNames]) {
  assertWithinLimit("ERR_DIRECTORY_DEPTH", subdirectoryNames.length, MAX_DIRECTORY_DEPTH);
}

/**
 * Collects what one import finds, and enforces the limits that apply to it as a whole. Archives
 * wait in the directory `temporaryUri` until their entries are imported.
 */
export function createScan({ fileSystem, signal, temporaryUri }) {
  const findings = { sources: [], failures: [], skippedCount: 0 };
  const yieldWhenDue = createTimeSlicer();
  let entryCount = 0;
  let unpackedByteCount = 0;

  return {
    fileSystem,
    signal,
    findings,
    createArchiveUri: () => `${temporaryUri}/${createId()}.zip`,

    /** @param {LutSource} source */
    addSource(source) {
      findings.sources.push(source);
      assertWithinLimit("ERR_TOO_MANY_LUTS", findings.sources.length, MAX_LUT_COUNT);
    },

    skipFile() {
      findings.skippedCount += 1;
    },

    reserveUnpackedBytes(byteCount) {
      assertWithinLimit(
        "ERR_ZIP_TOO_LARGE",
        unpackedByteCount + byteCount,
        MAX_UNPACKED_BYTE_COUNT,
      );
      unpackedByteCount += byteCount;
    },

    /** Runs `inspectEntry`. An error that concerns only this entry is listed under `location`. */
    async visitEntry(location, inspectEntry) {
      await yieldWhenDue();
      assertNotAborted(signal);
      entryCount += 1;
      assertWithinLimit("ERR_TOO_MANY_ENTRIES", entryCount, MAX_ENTRY_COUNT);
      try {
        await inspectEntry();
      } catch (error) {
        if (FATAL_CODES.includes(error.code)) throw error;
        findings.failures.push(describeFailure(location, error));
      }
    },
  };
}
