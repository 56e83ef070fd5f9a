import { detectPhotoFormat } from "./detectPhotoFormat";

const toBytes = (text) => Buffer.from(text, "latin1");

test.each([
  ["\xff\xd8\xff\xe1", "a.png", "jpeg", "jpg"],
  ["\x89PNG\r\n\x1a\n", "a.jpg", "png", "png"],
  ["\0\0\0\x18ftypheic\0\0\0\0mif1", "a.jpeg", "heic", "heic"],
  ["\0\0\0\x18ftypmif1\0\0\0\0heix", null, "heic", "heic"],
  ["\0\0\0\x18ftypcrx \0\0\0\x01", "a", "raw-preview", "cr3"],
  ["II*\0\x08\0\0\0", "a.jpeg", "raw-preview", "dng"],
  ["MM\0*\0\0\0\x08", "a.NEF", "raw-preview", "nef"],
])("the signature %j named %s is %s", (signature, fileName, format, extension) => {
  expect(detectPhotoFormat(toBytes(signature), fileName)).toEqual({ format, extension });
});

test.each([
  ["an empty file", "", "a.jpg"],
  ["text", "LUT_3D_SIZE 2", "a.jpg"],
  ["AVIF", "\0\0\0\x18ftypavif\0\0\0\0mif1", "a.heic"],
  ["a video", "\0\0\0\x18ftypqt  \0\0\0\0", "a.mov"],
  ["a plain TIFF", "II*\0\x08\0\0\0", "scan.tif"],
])("%s is not a supported photo", (_description, signature, fileName) => {
  expect(detectPhotoFormat(toBytes(signature), fileName)).toBeNull();
});
