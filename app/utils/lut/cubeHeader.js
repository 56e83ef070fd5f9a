import { CubeError } from "./CubeError";
import { parseNumbers } from "./parseNumbers";

const MIN_SIZE = 2;
const MAX_SIZES = { LUT_1D_SIZE: 65536, LUT_3D_SIZE: 65 };
const ARGUMENT_COUNTS = {
  LUT_1D_SIZE: 1,
  LUT_3D_SIZE: 1,
  LUT_1D_INPUT_RANGE: 2,
  LUT_3D_INPUT_RANGE: 2,
  DOMAIN_MIN: 3,
  DOMAIN_MAX: 3,
  LUT_IN_VIDEO_RANGE: 0,
  LUT_OUT_VIDEO_RANGE: 0,
};
const UNIT_DOMAIN = { domainMin: [0, 0, 0], domainMax: [1, 1, 1] };
const MAX_COMMENT_COUNT = 50;
const MAX_TEXT_LENGTH = 300;

/** `keywords` maps each numeric keyword that the file has to its `{ numbers, lineNumber }`. */
export function createHeader() {
  return { title: null, comments: [], keywords: {} };
}

export function addHeaderComment(header, line) {
  const comment = line.slice(1, MAX_TEXT_LENGTH).trim();
  if (comment !== "" && header.comments.length < MAX_COMMENT_COUNT) header.comments.push(comment);
}

/** Reads the whole `line`, because "#" inside a title does not start a comment. */
export function readTitle(header, line) {
  const text = line.slice("TITLE".length, MAX_TEXT_LENGTH).trim();
  const quotedText = /^"(.*?)"\s*(#|$)/.exec(text)?.[1];
  header.title = (quotedText ?? text).trim() || null;
}

/** Ignores an unknown `keyword`: many tools write their own. */
export function readKeyword(header, keyword, fields, lineNumber) {
  const [stem] = keyword.split(/\W/);
  if (!(stem in ARGUMENT_COUNTS)) return;
  // Ignoring "DOMAIN_MAX: 2 2 2" as unknown would misread the table.
  if (stem !== keyword) throw new CubeError(`expected a space after ${stem}`, lineNumber);
  const numbers = parseNumbers(fields, ARGUMENT_COUNTS[keyword], lineNumber);
  const previous = header.keywords[keyword];
  if (previous && !areNumbersEqual(previous.numbers, numbers)) {
    throw new CubeError(`${keyword} contradicts line ${previous.lineNumber}`, lineNumber);
  }
  if (keyword in MAX_SIZES) validateSize(keyword, numbers[0], lineNumber);
  header.keywords[keyword] = { numbers, lineNumber };
}

/** Returns the declared size of the table of `kind` ("1D" or "3D"), or 0 when there is none. */
export function getTableSize(header, kind) {
  return header.keywords[`LUT_${kind}_SIZE`]?.numbers[0] ?? 0;
}

/** Returns `{ domainMin, domainMax }` for the table of `kind`. */
export function getTableDomain(header, kind) {
  // DOMAIN_MIN and DOMAIN_MAX describe the file's input, which is the shaper's when there is one.
  const isAfterShaper = kind === "3D" && getTableSize(header, "1D") > 0;
  const candidates = [
    readInputRange(header, kind),
    isAfterShaper ? UNIT_DOMAIN : readDomain(header),
  ];
  const [domain = UNIT_DOMAIN, otherDomain] = candidates.filter(
    (candidate) => !areDomainsEqual(candidate, UNIT_DOMAIN),
  );

  const { domainMin, domainMax, lineNumber } = domain;
  if (otherDomain && !areDomainsEqual(domain, otherDomain)) {
    throw new CubeError(
      `LUT_${kind}_INPUT_RANGE contradicts DOMAIN_MIN and DOMAIN_MAX`,
      lineNumber,
    );
  }
  const channel = domainMin.findIndex((min, index) => min >= domainMax[index]);
  if (channel !== -1) {
    const reason = `domain minimum ${domainMin[channel]} is not below its maximum ${domainMax[channel]}`;
    throw new CubeError(reason, lineNumber);
  }
  return { domainMin: [...domainMin], domainMax: [...domainMax] };
}

function validateSize(keyword, size, lineNumber) {
  const maxSize = MAX_SIZES[keyword];
  if (!Number.isInteger(size) || size < MIN_SIZE || size > maxSize) {
    throw new CubeError(
      `expected a ${keyword} from ${MIN_SIZE} to ${maxSize}, found ${size}`,
      lineNumber,
    );
  }
}

function readDomain({ keywords: { DOMAIN_MIN: min, DOMAIN_MAX: max } }) {
  return {
    domainMin: min?.numbers ?? UNIT_DOMAIN.domainMin,
    domainMax: max?.numbers ?? UNIT_DOMAIN.domainMax,
    lineNumber: (max ?? min)?.lineNumber,
  };
}

function readInputRange(header, kind) {
  const range = header.keywords[`LUT_${kind}_INPUT_RANGE`];
  if (!range) return UNIT_DOMAIN;
  const [min, max] = range.numbers;
  return { domainMin: [min, min, min], domainMax: [max, max, max], lineNumber: range.lineNumber };
}

function areNumbersEqual(first, second) {
  return first.every((number, index) => number === second[index]);
}

function areDomainsEqual(first, second) {
  return (
    areNumbersEqual(first.domainMin, second.domainMin) &&
    areNumbersEqual(first.domainMax, second.domainMax)
  );
}
