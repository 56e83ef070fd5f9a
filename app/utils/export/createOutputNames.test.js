import { createOutputNames } from "./createOutputNames";

test.each([
  ["DSCF0042.RAF", "DSCF0042.jpg"],
  ["東京 2026.05.heic", "東京 2026.05.jpg"],
  ["../../a/b.jpg", "_.._a_b.jpg"],
  ["50% #1?.png", "50_ _1_.jpg"],
  [".hidden.jpg", "hidden.jpg"],
  [".jpg", "Photo.jpg"],
])("%s is exported as %s", (sourceName, expected) => {
  expect(createOutputNames([sourceName], "jpg")).toEqual([expected]);
});

test("collisions are numbered, ignoring letter case", () => {
  expect(createOutputNames(["a.jpg", "A.dng", "a-2.jpg", "a.png"], "heic")).toEqual([
    "a.heic",
    "A-2.heic",
    "a-2-2.heic",
    "a-3.heic",
  ]);
});

test("a long name fits in 255 bytes without splitting a character", () => {
  const [name] = createOutputNames([`a${"📷".repeat(200)}.jpg`], "heic");
  expect(Buffer.byteLength(name)).toBeLessThan(255);
  expect(name.isWellFormed()).toBe(true);
});
