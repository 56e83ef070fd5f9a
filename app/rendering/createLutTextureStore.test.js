import { createGray } from "../../test/helpers/pixelImages";
import { createRenderingFixture, formatLatticeCube } from "../../test/helpers/renderingFixture";
import { decodeCube } from "../utils/lut/decodeCube";

const NEGATIVE_CUBE = formatLatticeCube(2, (color) => color.map((value) => 1 - value));

async function createImportedLut() {
  const { addLut, fileSystem, renderColors, renderer } = createRenderingFixture();
  const lut = addLut(NEGATIVE_CUBE);
  await renderer.writeLutTexture(lut.id, await decodeCube(NEGATIVE_CUBE));
  return {
    lut,
    fileSystem,
    renderer,
    cubeUri: fileSystem.getDocumentUri(lut.filePath),
    textureUri: fileSystem.getCacheUri(`lut-textures/${lut.id}.bin`),
    renderBlack: async () => (await renderColors([createGray(0)], { lut }))[0],
  };
}

test("a cached texture is used without reading the .cube file", async () => {
  const { fileSystem, cubeUri, renderBlack } = await createImportedLut();
  await fileSystem.deleteEntry(cubeUri);
  expect(await renderBlack()).toEqual(createGray(255));
});

test("a purged texture is rebuilt from the .cube file", async () => {
  const { fileSystem, textureUri, renderBlack } = await createImportedLut();
  const expectedBytes = await fileSystem.readBytes(textureUri);
  await fileSystem.deleteEntry(textureUri);
  await renderBlack();
  expect(await fileSystem.readBytes(textureUri)).toEqual(expectedBytes);
});

test("a truncated texture is not used", async () => {
  const { fileSystem, textureUri, renderBlack } = await createImportedLut();
  await fileSystem.writeBytes(textureUri, (await fileSystem.readBytes(textureUri)).subarray(0, -9));
  expect(await renderBlack()).toEqual(createGray(255));
});

test("a LUT renders when its texture cannot be written", async () => {
  const { fileSystem, textureUri, renderBlack } = await createImportedLut();
  await fileSystem.deleteEntry(textureUri);
  const { writeBytes } = fileSystem;
  fileSystem.writeBytes = (uri, bytes) =>
    uri === textureUri ? Promise.reject(new Error("ENOSPC")) : writeBytes(uri, bytes);
  expect(await renderBlack()).toEqual(createGray(255));
});

test("a LUT with neither file rejects with ERR_LUT_UNREADABLE", async () => {
  const { lut, fileSystem, renderer, cubeUri, renderBlack } = await createImportedLut();
  await renderBlack();
  await fileSystem.deleteEntry(cubeUri);
  await renderer.deleteLutTexture(lut.id);
  await expect(renderBlack()).rejects.toMatchObject({ code: "ERR_LUT_UNREADABLE" });
});
