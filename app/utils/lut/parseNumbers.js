import { CubeError } from "./CubeError";

// Number() alone would also accept "0x1f" and "Infinity".
const DECIMAL_CHARACTERS = /^[-+.\de]+$/i;
const DECIMAL_COMMA = /^[-+]?\d*,\d+(e[-+]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 40;

function isFiniteDecimal(field) {
  return DECIMAL_CHARACTERS.test(field) && Number.isFinite(Math.fround(Number(field)));
}

/** Converts the `fields` of one line to exactly `expectedCount` finite numbers, or throws. */
export function parseNumbers(fields, expectedCount, lineNumber) {
  if (fields.length === expectedCount && fields.every(isFiniteDecimal)) return fields.map(Number);

  const quotedText = `“${fields.join(" ").slice(0, MAX_QUOTED_LENGTH)}”`;
  if (fields.some((field) => DECIMAL_COMMA.test(field))) {
    throw new CubeError(
      `expected decimal points, found decimal commas in ${quotedText}`,
      lineNumber,
    );
  }
  const expectedText = ["no value", "a number"][expectedCount] ?? `${expectedCount} finite numbers`;
  throw new CubeError(`expected ${expectedText}, found ${quotedText}`, lineNumber);
}
