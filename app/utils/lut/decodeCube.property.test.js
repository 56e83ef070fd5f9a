import * as fc from "fast-check";
import { createCubeParser } from "./createCubeParser";
import { CubeError } from "./CubeError";
import { decodeCube } from "./decodeCube";

const RUN_OPTIONS = { seed: 1, numRuns: 300 };

// Multiples of 1/64 are exact in 32 bits and in six decimal places.
const valueArbitrary = fc.integer({ min: -128, max: 512 }).map((numerator) => numerator / 64);

const tableArbitrary = fc
  .record({ curveSize: fc.constantFrom(0, 2, 7, 300), latticeSize: fc.constantFrom(0, 2, 3, 4) })
  .filter(({ curveSize, latticeSize }) => curveSize + latticeSize > 0)
  .chain((sizes) => {
    const rowCount = sizes.curveSize + sizes.latticeSize ** 3;
    const rowArbitrary = fc.tuple(valueArbitrary, valueArbitrary, valueArbitrary);
    return fc
      .array(rowArbitrary, { minLength: rowCount, maxLength: rowCount })
      .map((rows) => ({ ...sizes, rows }));
  });

const spellingArbitrary = fc.record({
  prefix: fc.constantFrom("", "\uFEFF"),
  firstLine: fc.constantFrom("", 'TITLE "No. #1"', "TITLE 1 2 3", "VENDOR_KEY 1 2 3", "# \uFFFD"),
  isLowerCase: fc.boolean(),
  separator: fc.constantFrom(" ", "\t", "  \t"),
  indent: fc.constantFrom("", "  "),
  lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
  lineSuffixes: fc.array(fc.constantFrom("", " ", " # 1 2 3", "\n", "\n#0 0 0"), { minLength: 1 }),
  hasFinalNewline: fc.boolean(),
  formatNumber: fc.constantFrom(
    String,
    (value) => value.toFixed(6),
    (value) => value.toExponential().toUpperCase(),
  ),
});

function formatTable({ curveSize, latticeSize, rows }, spelling) {
  const { separator, indent, lineSuffixes } = spelling;
  const sizeLines = [
    ["LUT_1D_SIZE", curveSize],
    ["LUT_3D_SIZE", latticeSize],
  ].filter(([, size]) => size > 0);
  const dataLines = rows.map((row) => row.map(spelling.formatNumber));
  const lines = [...sizeLines, ...dataLines].map(
    (fields, index) => indent + fields.join(separator) + lineSuffixes[index % lineSuffixes.length],
  );
  const text = [spelling.firstLine, ...lines].join("\n") + (spelling.hasFinalNewline ? "\n" : "");
  const casedText = spelling.isLowerCase ? text.toLowerCase() : text;
  return spelling.prefix + casedText.replaceAll("\n", spelling.lineEnd);
}

const mutatedTextArbitrary = fc
  .tuple(
    tableArbitrary,
    spellingArbitrary,
    fc.nat(),
    fc.nat(12),
    fc.string({ unit: fc.constantFrom(..."019.-+eE,# \t\r\n\0x") }),
  )
  .map(([table, spelling, position, deletedLength, insertedText]) => {
    const text = formatTable(table, spelling);
    const offset = position % text.length;
    return text.slice(0, offset) + insertedText + text.slice(offset + deletedLength);
  });

/** Returns the Cube of `chunks`, or the message of their CubeError. Any other error is thrown. */
function parseChunks(chunks) {
  const parser = createCubeParser();
  try {
    chunks.forEach(parser.push);
    return { cube: parser.finish() };
  } catch (error) {
    if (!(error instanceof CubeError)) throw error;
    return { message: error.message };
  }
}

test("any table survives writing and decoding in any accepted spelling", () => {
  const property = fc.property(tableArbitrary, spellingArbitrary, (table, spelling) => {
    const cube = decodeCube(formatTable(table, spelling));
    expect(cube.size).toBe(table.latticeSize || table.curveSize);
    expect([...(cube.shaper?.table ?? []), ...cube.table]).toEqual(table.rows.flat());
  });
  fc.assert(property, RUN_OPTIONS);
});

test("mutated text gives a complete, finite table or a parser error", () => {
  const property = fc.property(mutatedTextArbitrary, (text) => {
    const { cube } = parseChunks([text]);
    if (!cube) return;
    const expectedLength = 3 * (cube.kind === "3D" ? cube.size ** 3 : cube.size);
    expect(cube.table.filter(Number.isFinite)).toHaveLength(expectedLength);
  });
  fc.assert(property, RUN_OPTIONS);
});

test("the chunk length changes neither the result nor the error", () => {
  const property = fc.property(
    mutatedTextArbitrary,
    fc.integer({ min: 1, max: 40 }),
    (text, length) => {
      const chunks = text.match(new RegExp(`.{1,${length}}`, "gs"));
      expect(parseChunks(chunks)).toEqual(parseChunks([text]));
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
