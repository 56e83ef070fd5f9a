// Needs ExifTool and libheif's heif-enc and heif-convert on the PATH.
import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { decode as decodeJpeg, encode as encodeJpeg } from "jpeg-js";
import { detectPhotoFormat } from "../../app/utils/photo/detectPhotoFormat";
import { copyMetadata } from "../../modules/photo-codec/metadata/copyMetadata";
import { getCorpusPath, writeSummary } from "./corpusFiles";
import { readTags, selectGpsTags, selectKeptTags, selectRawTags } from "./photoTags";

const SIZE = { width: 128, height: 64 };
const FORMATS = [
  { extension: "jpg", supportsIptc: true, readPixels: readJpegPixels },
  { extension: "heic", supportsIptc: false, readPixels: readHeicPixels },
];

const photos = listPhotos();
let outputDirectory;
let passCount = 0;

function listPhotos() {
  if (!existsSync(getCorpusPath("photos"))) return [];
  return readdirSync(getCorpusPath("photos"), { withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map(({ name }) => ({ name, sourcePath: getCorpusPath("photos", name) }))
    .map((photo) => ({
      ...photo,
      ...detectPhotoFormat(readFileSync(photo.sourcePath), photo.name),
    }))
    .filter(({ format }) => format);
}

function getOutputPath(name) {
  return path.join(outputDirectory, name);
}

/** Writes a copy in each format, with and without location. */
function writeCopies(sourceBytes) {
  return FORMATS.flatMap((format) =>
    [true, false].map((includeLocation) => {
      const encodedPath = getOutputPath(`encoded.${format.extension}`);
      const encodedBytes = readFileSync(encodedPath);
      const result = copyMetadata({ sourceBytes, encodedBytes, includeLocation, ...SIZE });
      const copyPath = getOutputPath(`copy-${includeLocation}.${format.extension}`);
      writeFileSync(copyPath, result.bytes);
      return { ...format, ...result, encodedPath, includeLocation, copyPath };
    }),
  );
}

function readJpegPixels(filePath) {
  return decodeJpeg(readFileSync(filePath)).data;
}

function readHeicPixels(filePath) {
  const decodedPath = getOutputPath("decoded.y4m");
  execFileSync("heif-convert", [filePath, decodedPath], { stdio: "pipe" });
  return readFileSync(decodedPath);
}

function expectSamePixels({ copyPath, encodedPath, readPixels }) {
  expect(readPixels(copyPath).equals(readPixels(encodedPath))).toBe(true);
}

function expectUpdatedExif(tags) {
  expect(tags).toMatchObject({
    "EXIF:IFD0:Orientation": 1,
    "EXIF:ExifIFD:ColorSpace": 1,
    "EXIF:ExifIFD:ExifImageWidth": SIZE.width,
    "EXIF:ExifIFD:ExifImageHeight": SIZE.height,
  });
  expect(tags["EXIF:IFD1:ThumbnailImage"]).toBeUndefined();
}

function verifyPhoto({ sourcePath, format }) {
  const copies = writeCopies(readFileSync(sourcePath));
  const [sourceTags, ...copyTags] = readTags([
    sourcePath,
    ...copies.map(({ copyPath }) => copyPath),
  ]);
  const selectTags = format === "raw-preview" ? selectRawTags : selectKeptTags;
  const hasExif = Object.keys(sourceTags).some((key) => key.startsWith("EXIF:"));

  for (const [index, copy] of copies.entries()) {
    const tags = copyTags[index];
    if (copy.includeLocation)
      expect(selectTags(tags, copy)).toMatchObject(selectTags(sourceTags, copy));
    else expect(selectGpsTags(tags)).toEqual({});
    if (hasExif) expectUpdatedExif(tags);
    expect(copy.isComplete).toBe(true);
    expectSamePixels(copy);
  }
  passCount += 1;
}

if (photos.length === 0) {
  test.todo("the corpus has no photos/ to compare");
} else {
  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(os.tmpdir(), "printlight-photos-"));
    const data = Uint8Array.from({ length: SIZE.width * SIZE.height * 4 }, (_, index) => index * 7);
    writeFileSync(getOutputPath("encoded.jpg"), encodeJpeg({ ...SIZE, data }).data);
    execFileSync("heif-enc", ["encoded.jpg", "-o", "encoded.heic"], {
      cwd: outputDirectory,
      stdio: "pipe",
    });
  });

  test.each(photos)("$name keeps its metadata as JPEG and as HEIC", verifyPhoto);

  afterAll(() => {
    rmSync(outputDirectory, { recursive: true });
    writeSummary("photos", `${passCount} of ${photos.length} photos kept their metadata`);
  });
}
