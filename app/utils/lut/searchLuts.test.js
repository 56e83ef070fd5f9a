import { searchLuts } from "./searchLuts";

const DEFAULT_FIELDS = { packName: null, subdirectory: "", intendedInputSpace: "srgb" };
const LUTS = [
  { name: "Café Crème" },
  { name: "Tromsø" },
  { name: "胶片 400" },
  { name: "Warm 400", packName: "Wedding", subdirectory: "Indoor", intendedInputSpace: "s-log3" },
].map((fields) => ({ ...DEFAULT_FIELDS, ...fields }));

test.each([
  ["CREME", ["Café Crème"]],
  ["wárm", ["Warm 400"]],
  ["tromso", ["Tromsø"]],
  ["胶", ["胶片 400"]],
  [" 400 ", ["胶片 400", "Warm 400"]],
  ["400 wedding", ["Warm 400"]],
  ["indoor", ["Warm 400"]],
  ["slog3", ["Warm 400"]],
  ["null", []],
  ["(.*", []],
])("the query %j finds %j", (query, expected) => {
  expect(searchLuts(LUTS, query).map((lut) => lut.name)).toEqual(expected);
});
