import { createNameAllocator, getNameError, normalizeName, truncateName } from "./names";

test("a name becomes one trimmed line with composed accents", () => {
  expect(normalizeName(" Cafe\u0301\n\t\u202eNoir\0")).toBe("Café Noir");
});

test("truncation keeps both ends", () => {
  expect(truncateName("Golden Hour Strong 07", 10)).toBe("Gold…ng 07");
});

test("truncation splits no surrogate pair", () => {
  expect(truncateName("🌅".repeat(9), 7)).toBe("🌅…🌅");
});

test("duplicates are numbered from 2, ignoring case", () => {
  const allocateName = createNameAllocator(["WARM"]);
  expect([allocateName("Warm"), allocateName("Warm")]).toEqual(["Warm (2)", "Warm (3)"]);
});

test("a numbered name stays within the maximum length", () => {
  expect(createNameAllocator(["abcdefghi"], 9)("abcdefghi")).toBe("ab…hi (2)");
});

test.each([
  ["", "Enter a name."],
  ["x".repeat(81), "Use 80 characters or fewer."],
  ["warm", "That name is already in use."],
  ["../Warm <b>", null],
])("the name %j has the error %j", (name, expected) => {
  expect(getNameError(name, ["Warm"])).toBe(expected);
});
