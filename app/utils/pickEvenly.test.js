import { pickEvenly } from "./pickEvenly";

test("a long list is sampled from its first item to its last", () => {
  expect(pickEvenly([...Array(401).keys()], 6)).toEqual([0, 80, 160, 240, 320, 400]);
});

test("a short list is returned whole", () => {
  expect(pickEvenly([1, 2, 3], 6)).toEqual([1, 2, 3]);
});
