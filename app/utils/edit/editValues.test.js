import { isEdited, isGroupEdited, NEUTRAL_VALUES, pickEditValues } from "./editValues";

test("neutral values are not edited", () => {
  expect(isEdited(NEUTRAL_VALUES)).toBe(false);
});

test("intensity without a LUT is not an edit", () => {
  expect(isEdited({ ...NEUTRAL_VALUES, intensity: 40 })).toBe(false);
});

test.each([
  ["look", { lutId: "starter" }],
  ["light", { tint: -1 }],
  ["film", { halation: 1 }],
])("only the %s group is edited by %j", (expectedGroupKey, change) => {
  const values = { ...NEUTRAL_VALUES, ...change };
  const editedKeys = ["look", "light", "film"].filter((key) => isGroupEdited(values, key));
  expect(editedKeys).toEqual([expectedGroupKey]);
});

test("picking the Look group copies the LUT and its intensity only", () => {
  const record = { ...NEUTRAL_VALUES, id: "a", lutId: "starter", intensity: 70, exposureEv: 1 };
  expect(pickEditValues(record, ["look"])).toEqual({ lutId: "starter", intensity: 70 });
});
