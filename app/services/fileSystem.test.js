import { File } from "expo-file-system";
import { nativeModules } from "../../test/fakes/nativeModules";
import * as fileSystemModule from "./fileSystem";

jest.mock("expo", () => require("../../test/fakes/nativeModules").createExpoMock());

const fileSystem = { ...fileSystemModule };
const BYTES = Uint8Array.of(1, 2, 3, 4);
const directoryUri = fileSystem.getDocumentUri("test");
const sourceUri = fileSystem.getDocumentUri("test/source/a.bin");
const destinationUri = fileSystem.getDocumentUri("test/destination/b.bin");
const contentUri = "content://downloads/tree/looks/msf%3A42";

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.deleteEntry(directoryUri);
});

test("characters that Android rejects in a URI are percent-encoded", () => {
  const uri = fileSystem.getDocumentUri("test/Zoë's [1] #50%.jpg");
  expect(uri).toBe(`${directoryUri}/Zo%C3%AB%27s%20%5B1%5D%20%2350%25.jpg`);
});

test("a listing gives decoded names and marks directories", async () => {
  await fileSystem.writeBytes(fileSystem.getDocumentUri("test/Zoë's [1].jpg"), BYTES);
  await fileSystem.writeBytes(sourceUri, BYTES);
  expect(await fileSystem.listDirectory(directoryUri)).toMatchObject([
    { name: "Zoë's [1].jpg", isDirectory: false },
    { name: "source", isDirectory: true },
  ]);
});

test("a content URI is listed under its provider's display name", async () => {
  await fileSystem.writeBytes(contentUri, BYTES);
  nativeModules.PlatformFiles.getDisplayName.mockResolvedValueOnce("Portra.cube");
  expect(await fileSystem.listDirectory("content://downloads/tree/looks")).toEqual([
    { uri: contentUri, name: "Portra.cube", isDirectory: false },
  ]);
});

test("a missing directory is listed as empty", async () => {
  expect(await fileSystem.listDirectory(directoryUri)).toEqual([]);
});

test("the size of a directory includes nested files", async () => {
  await fileSystem.writeBytes(sourceUri, BYTES);
  await fileSystem.writeBytes(destinationUri, BYTES);
  expect(await fileSystem.getSize(directoryUri)).toBe(8);
});

test("a provider's size of 0 is unknown", async () => {
  await fileSystem.writeBytes(contentUri, new Uint8Array());
  expect(await fileSystem.getSize(contentUri)).toBeNull();
});

test("deleting a directory deletes its files", async () => {
  await fileSystem.writeBytes(sourceUri, BYTES);
  await fileSystem.deleteEntry(directoryUri);
  expect(await fileSystem.getSize(sourceUri)).toBeNull();
});

test("a reader starts at the offset and stops at the end of the file", async () => {
  await fileSystem.writeBytes(sourceUri, BYTES);
  const reader = await fileSystem.openReader(sourceUri);
  expect(await reader.read(2, 10)).toEqual(Uint8Array.of(3, 4));
});

test("a writer replaces an existing file with its appended chunks", async () => {
  await fileSystem.writeBytes(sourceUri, BYTES);
  const writer = await fileSystem.openWriter(sourceUri);
  await writer.write(Uint8Array.of(8));
  await writer.write(Uint8Array.of(9));
  await writer.close();
  expect(await fileSystem.readBytes(sourceUri)).toEqual(Uint8Array.of(8, 9));
});

test.each(["copyFile", "moveFile"])("%s creates the parent directory", async (method) => {
  await fileSystem.writeBytes(sourceUri, BYTES);
  await fileSystem[method](sourceUri, destinationUri);
  expect(await fileSystem.readBytes(destinationUri)).toEqual(BYTES);
});

test.each(["copyFile", "moveFile"])("%s replaces an existing file", async (method) => {
  await fileSystem.writeBytes(sourceUri, BYTES);
  await fileSystem.writeBytes(destinationUri, Uint8Array.of(9));
  await fileSystem[method](sourceUri, destinationUri);
  expect(await fileSystem.readBytes(destinationUri)).toEqual(BYTES);
});

test("a provider that serves a pipe is copied whole", async () => {
  await fileSystem.writeBytes(contentUri, BYTES);
  jest.spyOn(File.prototype, "copy").mockImplementation(async (file) => file.create());
  await fileSystem.copyFile(contentUri, destinationUri);
  expect(await fileSystem.readBytes(destinationUri)).toEqual(BYTES);
});

test.each(["readBytes", "openReader", "copyFile", "moveFile"])(
  "%s rejects a missing file with ERR_FILE_MISSING",
  async (method) => {
    await expect(fileSystem[method](sourceUri, destinationUri)).rejects.toMatchObject({
      code: "ERR_FILE_MISSING",
    });
  },
);

test("a write that stops early without an error is rejected", async () => {
  await fileSystem.writeBytes(destinationUri, BYTES.subarray(0, 2));
  jest.spyOn(File.prototype, "write").mockImplementation(() => {});
  await expect(fileSystem.writeBytes(destinationUri, BYTES)).rejects.toMatchObject({
    code: "ERR_FILE_WRITE",
  });
});

test("a file too large for a single native read is read whole", async () => {
  const bytes = new Uint8Array(33 * 1024 * 1024).fill(1).fill(2, -100);
  await fileSystem.writeBytes(sourceUri, bytes);
  jest.spyOn(File.prototype, "bytes").mockRejectedValue(new Error("OutOfMemoryError"));
  expect(Buffer.from(await fileSystem.readBytes(sourceUri)).equals(Buffer.from(bytes))).toBe(true);
});
