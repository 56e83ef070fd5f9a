import { CubeError } from "./CubeError";
import { decodeCube } from "./decodeCube";

const CURVE_ROWS = "0 0.25 0.5\n1 0.75 1\n";
const CURVE_VALUES = [0, 0.25, 0.5, 1, 0.75, 1];
const CURVE = `LUT_1D_SIZE 2\n${CURVE_ROWS}`;
const LATTICE_ROWS = "0 0 0\n1 0 0\n0 1 0\n1 1 0\n0 0 1\n1 0 1\n0 1 1\n1 1 1\n";
const LATTICE = `LUT_3D_SIZE 2\n${LATTICE_ROWS}`;
const SHAPED_LATTICE = `LUT_1D_SIZE 2\nLUT_3D_SIZE 2\n${CURVE_ROWS}${LATTICE_ROWS}`;

describe("tables", () => {
  test("a 3D table keeps its rows in file order", () => {
    const cube = decodeCube(LATTICE);
    expect(cube).toMatchObject({ kind: "3D", size: 2, shaper: null });
    expect([...cube.table]).toEqual(LATTICE_ROWS.trim().split(/\s/).map(Number));
  });

  test("a 1D table before a 3D table is its shaper", () => {
    const cube = decodeCube(SHAPED_LATTICE);
    expect(cube.kind).toBe("3D");
    expect([...cube.shaper.table]).toEqual(CURVE_VALUES);
    expect([...cube.table]).toEqual([...decodeCube(LATTICE).table]);
  });

  test("values outside 0 to 1 are not clamped", () => {
    expect([...decodeCube("LUT_1D_SIZE 2\n-3 0 0\n704 1 1").table]).toEqual([-3, 0, 0, 704, 1, 1]);
  });

  test.each([
    ["1D", 65536, 65536],
    ["3D", 65, 65 ** 3],
  ])("the largest %s size, %d, is accepted", (kind, size, rowCount) => {
    const cube = decodeCube(`LUT_${kind}_SIZE ${size}\n${"0 0 1\n".repeat(rowCount)}`);
    expect([cube.kind, cube.size, cube.table.at(-1)]).toEqual([kind, size, 1]);
  });
});

test.each([
  ["a byte order mark", `\uFEFF${CURVE}`],
  ["CRLF line ends", CURVE.replaceAll("\n", "\r\n")],
  ["CR line ends", CURVE.replaceAll("\n", "\r")],
  ["no final newline", CURVE.trimEnd()],
  ["tabs and padding", CURVE.replaceAll(" ", " \t ").replaceAll("\n", "\t\n  ")],
  ["lower-case keywords", CURVE.toLowerCase()],
  ["an unknown keyword", `BMD_TITLE Example\n${CURVE}`],
  ["comments and blank lines anywhere", CURVE.replaceAll("\n", " # note\n\n# \uFFFD\n")],
  ["exponents and bare points", "LUT_1D_SIZE 2\n0. 2.5e-1 .5\n+1 75E-2 1e0"],
])("a file with %s decodes to the same table", (_description, text) => {
  expect([...decodeCube(text).table]).toEqual(CURVE_VALUES);
});

describe("header", () => {
  test.each([
    ['TITLE "Warm"', "Warm"],
    ["title \tWarm film", "Warm film"],
    ['TITLE "Look #4" # a comment', "Look #4"],
    ["TITLE Look #4", "Look #4"],
    ['TITLE ""', null],
    ["", null],
  ])("%j gives the title %j", (line, expected) => {
    expect(decodeCube(`${line}\n${CURVE}`).title).toBe(expected);
  });

  test("comments before the data are returned", () => {
    expect(decodeCube(`# Input: V-Log\n${CURVE}# end`).comments).toEqual(["Input: V-Log"]);
  });

  test.each([
    ["", [0, 0, 0], [1, 1, 1]],
    ["DOMAIN_MIN -2 1 0\nDOMAIN_MAX 2 2 1", [-2, 1, 0], [2, 2, 1]],
    ["LUT_3D_INPUT_RANGE -1 3", [-1, -1, -1], [3, 3, 3]],
    ["DOMAIN_MAX 1 1 1\nLUT_3D_INPUT_RANGE 0 3", [0, 0, 0], [3, 3, 3]],
    ["LUT_1D_INPUT_RANGE -1 3", [0, 0, 0], [1, 1, 1]],
  ])("%j gives a 3D table the domain %j to %j", (lines, domainMin, domainMax) => {
    expect(decodeCube(`${lines}\n${LATTICE}`)).toMatchObject({ domainMin, domainMax });
  });

  test("a shaper and its 3D table have separate input ranges", () => {
    const cube = decodeCube(`LUT_1D_INPUT_RANGE 0 3\nLUT_3D_INPUT_RANGE 0 4\n${SHAPED_LATTICE}`);
    expect([cube.shaper.domainMax[0], cube.domainMax[0]]).toEqual([3, 4]);
  });
});

test.each([
  [
    "missing rows",
    `LUT_3D_SIZE 33\n${"0 0 0\n".repeat(35900)}`,
    "expected 35937 entries, found 35900",
  ],
  ["surplus rows", `${LATTICE}1 1 1\n`, "expected 8 entries, found 9"],
  ["data before the size", CURVE_ROWS, "line 1: expected LUT_1D_SIZE or LUT_3D_SIZE before"],
  [
    "prose only",
    "Thank you for your purchase",
    "expected LUT_1D_SIZE or LUT_3D_SIZE, found neither",
  ],
  ["a 3D size of 66", "#\nLUT_3D_SIZE 66", "line 2: expected a LUT_3D_SIZE from 2 to 65, found 66"],
  ["a 1D size of 1", "LUT_1D_SIZE 1", "line 1: expected a LUT_1D_SIZE from 2 to 65536, found 1"],
  ["a colon after a keyword", `DOMAIN_MAX: 2 2 2\n${CURVE}`, "expected a space after DOMAIN_MAX"],
  ["a fractional size", "LUT_3D_SIZE 2.5", "found 2.5"],
  ["two sizes", `LUT_3D_SIZE 3\n${LATTICE}`, "line 2: LUT_3D_SIZE contradicts line 1"],
  ["a short row", "LUT_1D_SIZE 2\n0 0 0\n1 1", "line 3: expected 3 finite numbers, found “1 1”"],
  ["a long row", "LUT_1D_SIZE 2\n0 0 0\n1 1 1 1", "line 3: expected 3 finite numbers"],
  ["NaN in the first row", "LUT_1D_SIZE 2\nnan 0 0\n1 1 1", "line 2: expected 3 finite numbers"],
  [
    "an overflowing value",
    LATTICE.replace("1 0 1", "1 1e39 1"),
    "line 7: expected 3 finite numbers",
  ],
  [
    "a malformed number",
    LATTICE.replace("1 1 0", "1 1.2.3 0"),
    "line 5: expected 3 finite numbers",
  ],
  ["a hexadecimal number", "LUT_1D_SIZE 2\n0 0 0\n0x1 1 1", "line 3: expected 3 finite numbers"],
  ["text among the rows", "LUT_1D_SIZE 2\n0 0 0\nend\n1 1 1", "line 3: expected 3 finite numbers"],
  [
    "decimal commas",
    CURVE.replaceAll(".", ","),
    "line 2: expected decimal points, found decimal commas",
  ],
  [
    "an empty domain",
    `DOMAIN_MAX 1 0 1\n${CURVE}`,
    "line 1: domain minimum 0 is not below its maximum 0",
  ],
  [
    "two domains",
    `DOMAIN_MAX 2 2 2\nLUT_1D_INPUT_RANGE 0 3\n${CURVE}`,
    "line 2: LUT_1D_INPUT_RANGE contradicts",
  ],
  ["white space only", " \n\n", "the file is empty"],
  ["binary data", "\uFFFD\uFFFD\0\x10JFIF\0", "found binary or UTF-16 data"],
])("a file with %s is rejected with its reason", (_description, text, expectedMessage) => {
  expect(() => decodeCube(text)).toThrow(CubeError);
  expect(() => decodeCube(text)).toThrow(expectedMessage);
});
