import { getOutputSize } from "./storageEstimates";

test.each([
  [null, { width: 2000, height: 3000 }],
  [4096, { width: 2000, height: 3000 }],
  [2048, { width: 1365, height: 2048 }],
])("a 2000 × 3000 photo limited to %s becomes %j", (maxSize, expected) => {
  expect(getOutputSize({ width: 2000, height: 3000 }, maxSize)).toEqual(expected);
});
