import { createResourceCache } from "../utils/cache/createResourceCache";
import { CodedError } from "../utils/CodedError";
import { readCubeFile } from "../utils/lut/readCubeFile";
import { packLutTexture } from "../utils/lutTexture/packLutTexture";
import { decodeTextureFile, encodeTextureFile } from "../utils/lutTexture/textureFile";
import { createRasterImage } from "./images";

// A screen of LUT cards. A 33-point texture takes 0.3 MB and a 65-point texture 2.4 MB.
const MAX_LOADED_TEXTURE_COUNT = 16;

/** Packed LUTs, cached on disk and in memory. The stored .cube file remains the source. */
export function createLutTextureStore(fileSystem) {
  const loadedTextures = createResourceCache(MAX_LOADED_TEXTURE_COUNT);
  const getTextureUri = (lutId) => fileSystem.getCacheUri(`lut-textures/${lutId}.bin`);

  async function writeLutTexture(lutId, cube) {
    const texture = await packLutTexture(cube);
    // A full disk must not make the LUT unusable: without the file it is parsed again.
    await fileSystem.writeBytes(getTextureUri(lutId), encodeTextureFile(texture)).catch(() => {});
    return texture;
  }

  async function rebuildTexture({ id, filePath }) {
    try {
      const cube = await readCubeFile(fileSystem, fileSystem.getDocumentUri(filePath));
      return await writeLutTexture(id, cube);
    } catch (cause) {
      throw new CodedError("ERR_LUT_UNREADABLE", `Cannot read LUT file ${filePath}`, { cause });
    }
  }

  async function loadTexture(lut) {
    const stored = await fileSystem
      .readBytes(getTextureUri(lut.id))
      .then(decodeTextureFile, () => null);
    const { pixels, ...description } = stored ?? (await rebuildTexture(lut));
    const image = createRasterImage(pixels, description.layout);
    return { ...description, image, dispose: () => image.dispose() };
  }

  return {
    writeLutTexture,

    async deleteLutTexture(lutId) {
      loadedTextures.deleteResource(lutId);
      await fileSystem.deleteEntry(getTextureUri(lutId));
    },

    /** Resolves to the result of `callback(lutTexture)`. A null `lut` has a null texture. */
    async withLutTexture(lut, callback) {
      if (!lut) return callback(null);
      return loadedTextures.withResource(
        lut.id,
        () => loadTexture(lut),
        (texture) => callback({ ...texture, inputSpace: lut.inputSpace }),
      );
    },
  };
}
