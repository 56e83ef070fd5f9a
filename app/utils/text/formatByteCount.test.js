import { formatByteCount } from "./formatByteCount";

test.each([
  [0, "0 KB"],
  [184, "1 KB"],
  [999_001, "1.0 MB"],
  [1_364_723, "1.4 MB"],
  [20_400_000, "20 MB"],
  [999_600_000, "1.0 GB"],
])("%d bytes read as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
