import { readdirSync, readFileSync } from "node:fs";
import { readCubeFile } from "../../app/utils/lut/readCubeFile";
import { getMaxColorError } from "../helpers/pixelImages";
import { createRenderingFixture } from "../helpers/renderingFixture";
import { getCorpusPath, writeSummary } from "./corpusFiles";

// In 8-bit steps, of which 0.5 is the rounding of the output. A table has 16 bits over its range.
const TOLERANCE = 0.6;
const WIDE_RANGE = { minSpan: 16, tolerance: 2 };

const expected = JSON.parse(readFileSync(getCorpusPath("luts", "expected.json"), "utf8"));
const cubeNames = readdirSync(getCorpusPath("luts")).filter((name) => /\.cube$/i.test(name));
const fileNames = [...new Set([...cubeNames, ...Object.keys(expected.luts)])];
const errors = [];
let passCount = 0;

function getTolerance({ curve, lattice }) {
  const spans = [curve, lattice].map((table) => (table ? table.maxValue - table.minValue : 0));
  return Math.max(...spans) > WIDE_RANGE.minSpan ? WIDE_RANGE.tolerance : TOLERANCE;
}

test.each(fileNames)("%s renders as expected.json lists", async (fileName) => {
  const { addLut, fileSystem, renderColors, renderer } = createRenderingFixture();
  const lut = addLut(readFileSync(getCorpusPath("luts", fileName)));
  const cube = await readCubeFile(fileSystem, fileSystem.getDocumentUri(lut.filePath));
  expect(expected.luts[fileName]).toMatchObject({ kind: cube.kind, size: cube.size });

  const texture = await renderer.writeLutTexture(lut.id, cube);
  const colors = await renderColors(expected.inputs, { lut });
  const error = getMaxColorError(colors, expected.luts[fileName].outputs);
  errors.push(error);
  expect(error).toBeLessThanOrEqual(getTolerance(texture));
  passCount += 1;
});

afterAll(() => {
  const maxError = Math.max(0, ...errors).toFixed(3);
  writeSummary(
    "luts",
    `${passCount} of ${fileNames.length} LUTs passed; maximum error ${maxError}`,
  );
});
