import { readCubeFile } from "./readCubeFile";

const CHUNK_LENGTH = 64 * 1024;
const CURVE = "LUT_1D_SIZE 2\n0 0 0\n1 0.5 1\n";

function createReader(bytes) {
  return {
    size: bytes.length,
    read: jest.fn(async (offset, length) => bytes.subarray(offset, offset + length)),
    close: jest.fn(),
  };
}

function readCube(reader) {
  return readCubeFile({ openReader: async () => reader }, "file:///look.cube");
}

afterEach(() => jest.restoreAllMocks());

test("a table of several chunks keeps every value", async () => {
  const values = Array.from({ length: 20_000 }, (_, index) => index);
  const rows = values.map((value) => `${value} 0 1\r\n`).join("");
  const cube = await readCube(createReader(Buffer.from(`LUT_1D_SIZE 20000\r\n${rows}`)));
  expect([...cube.table.filter((_, index) => index % 3 === 0)]).toEqual(values);
});

test("a character that is split between two chunks is kept", async () => {
  const text = `${'TITLE "'.padStart(CHUNK_LENGTH - 1, "\n")}胶片"\n${CURVE}`;
  expect((await readCube(createReader(Buffer.from(text)))).title).toBe("胶片");
});

test("a Latin-1 comment does not affect the table", async () => {
  const cube = await readCube(createReader(Buffer.from(`# © café\n${CURVE}`, "latin1")));
  expect([...cube.table]).toEqual([0, 0, 0, 1, 0.5, 1]);
});

test("a UTF-16 file is rejected with its encoding named", async () => {
  const reader = createReader(Buffer.from(`\uFEFF# Look\n${CURVE}`, "utf16le"));
  await expect(readCube(reader)).rejects.toThrow("UTF-16");
});

test("a file above 64 MB is rejected before it is read", async () => {
  const reader = { ...createReader(Buffer.from(CURVE)), size: 64 * 1024 * 1024 + 1 };
  await expect(readCube(reader)).rejects.toThrow("larger than the 64 MB limit");
  expect(reader.read).not.toHaveBeenCalled();
});

test("a rejected file is closed", async () => {
  const reader = createReader(Buffer.from(""));
  await expect(readCube(reader)).rejects.toThrow("the file is empty");
  expect(reader.close).toHaveBeenCalledTimes(1);
});

test("other tasks run during a slow read", async () => {
  let time = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (time += 100));
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);
  await readCube(createReader(Buffer.from(CURVE)));
  expect(otherTask).toHaveBeenCalled();
});
