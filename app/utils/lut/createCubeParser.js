import { CubeError } from "./CubeError";
import {
  addHeaderComment,
  createHeader,
  getTableDomain,
  getTableSize,
  readKeyword,
  readTitle,
} from "./cubeHeader";
import { parseNumbers } from "./parseNumbers";
import { expandVideoRange } from "./videoRange";

/**
 * @typedef {object} LutTable
 * @property {number} size Entries per axis.
 * @property {number[]} domainMin
 * @property {number[]} domainMax
 * @property {Float32Array} table RGB triples, red varying fastest.
 *
 * @typedef {LutTable & {
 *   kind: "1D" | "3D", title: string | null, comments: string[], shaper: LutTable | null
 * }} Cube
 */

const JSON_NUMBER = /-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][-+]?\d+)?/.source;
const PLAIN_ROWS = new RegExp(`(?:${JSON_NUMBER} ${JSON_NUMBER} ${JSON_NUMBER}\n){1,256}`, "y");
const ROW_START = /^([-+.,\d]|(nan|inf|infinity)$)/i;
const MAX_LINE_LENGTH = 1_000_000;
const MISSING_SIZE_REASON = "expected LUT_1D_SIZE or LUT_3D_SIZE";
const BINARY_REASON = "expected plain UTF-8 text, found binary or UTF-16 data";

/** Parses .cube text in chunks. Call `push(text)` for each chunk, then `finish()` for the Cube. */
export function createCubeParser() {
  const header = createHeader();
  let values = null;
  let valueCount = 0;
  let lineNumber = 0;
  let isEmpty = true;
  let incompleteLine = "";

  function getExpectedRowCount() {
    return getTableSize(header, "1D") + getTableSize(header, "3D") ** 3;
  }

  function appendValues(numbers) {
    // Surplus rows are only counted, so that the error can report their number.
    if (valueCount + numbers.length <= values.length) values.set(numbers, valueCount);
    valueCount += numbers.length;
  }

  function parseRow(fields) {
    if (values === null) {
      if (getExpectedRowCount() === 0) {
        throw new CubeError(`${MISSING_SIZE_REASON} before the data`, lineNumber);
      }
      values = new Float32Array(getExpectedRowCount() * 3);
    }
    appendValues(parseNumbers(fields, 3, lineNumber));
  }

  function parseLine(line) {
    lineNumber += 1;
    if (line === "") return;
    isEmpty = false;
    const isInHeader = values === null;
    if (line.startsWith("#")) {
      if (isInHeader) addHeaderComment(header, line);
      return;
    }

    const content = line.split("#", 1)[0].trimEnd();
    if (content.includes("\0")) throw new CubeError(BINARY_REASON);
    const fields = content.split(/\s+/);
    const keyword = fields[0].toUpperCase();
    if (keyword === "TITLE") readTitle(header, line);
    else if (isInHeader && !ROW_START.test(keyword))
      readKeyword(header, keyword, fields.slice(1), lineNumber);
    else parseRow(fields);
  }

  /**
   * Converts a run of single-spaced rows with JSON.parse, which makes no string per number.
   * Returns the number of characters consumed; 0 leaves the next line, and any error, to parseLine.
   */
  function parsePlainRows(text, offset) {
    PLAIN_ROWS.lastIndex = offset;
    const rows = values === null ? undefined : PLAIN_ROWS.exec(text)?.[0];
    if (!rows) return 0;
    const list = rows.trimEnd().replaceAll("\n", ",").replaceAll(" ", ",");
    const numbers = new Float32Array(JSON.parse(`[${list}]`));
    if (numbers.includes(Infinity) || numbers.includes(-Infinity)) return 0;
    appendValues(numbers);
    lineNumber += numbers.length / 3;
    return rows.length;
  }

  function parseLines(text) {
    let offset = 0;
    while (offset < text.length) {
      const consumedLength = parsePlainRows(text, offset);
      if (consumedLength > 0) {
        offset += consumedLength;
      } else {
        const lineEnd = text.indexOf("\n", offset);
        parseLine(text.slice(offset, lineEnd).trim());
        offset = lineEnd + 1;
      }
    }
  }

  function push(chunk) {
    // A final CR stays in incompleteLine, because the next chunk may start with its LF.
    const text = (incompleteLine + chunk).replaceAll("\r\n", "\n").replace(/\r(?!$)/g, "\n");
    const completeLength = text.lastIndexOf("\n") + 1;
    incompleteLine = text.slice(completeLength);
    parseLines(text.slice(0, completeLength).replaceAll("\t", " "));
    if (incompleteLine.length > MAX_LINE_LENGTH) throw new CubeError(BINARY_REASON);
  }

  function getTable(kind, table) {
    const size = getTableSize(header, kind);
    return size === 0 ? null : { size, ...getTableDomain(header, kind), table };
  }

  /** @returns {Cube} */
  function finish() {
    push("\n");
    const expectedRowCount = getExpectedRowCount();
    if (isEmpty) throw new CubeError("the file is empty");
    if (expectedRowCount === 0) throw new CubeError(`${MISSING_SIZE_REASON}, found neither`);
    if (valueCount !== expectedRowCount * 3) {
      throw new CubeError(`expected ${expectedRowCount} entries, found ${valueCount / 3}`);
    }

    const curveValueCount = getTableSize(header, "1D") * 3;
    const curves = getTable("1D", values.subarray(0, curveValueCount));
    const lattice = getTable("3D", values.subarray(curveValueCount));
    const { title, comments } = header;
    const tables = lattice
      ? { kind: "3D", ...lattice, shaper: curves }
      : { kind: "1D", ...curves, shaper: null };
    return expandVideoRange({ title, comments, ...tables }, header);
  }

  return { push, finish };
}
