import { createRenderer } from "../../app/rendering/createRenderer";
import { createId } from "../../app/utils/createId";
import { NEUTRAL_VALUES } from "../../app/utils/edit/editValues";
import { createRasterImage } from "../../app/rendering/images";
import { withDisposal } from "../../app/rendering/withDisposal";
import { createMemoryFileSystem } from "../fakes/createMemoryFileSystem";
import { decodeBitmapFile, encodeBitmapFile } from "./bitmapFiles";
import { createPixelImage, getPixel } from "./pixelImages";

/** Returns the text of a 3D cube whose value at each lattice point is `mapColor([r, g, b])`. */
export function formatLatticeCube(size, mapColor = (color) => color, headerLines = []) {
  const rows = Array.from({ length: size ** 3 }, (_, index) =>
    mapColor([1, size, size ** 2].map((step) => (Math.floor(index / step) % size) / (size - 1))),
  );
  return [`LUT_3D_SIZE ${size}`, ...headerLines, ...rows.map((row) => row.join(" "))].join("\n");
}

/** The real renderer on a file system in memory. Images are those of pixelImages.js. */
export function createRenderingFixture() {
  const fileSystem = createMemoryFileSystem();
  const renderer = createRenderer({ fileSystem });
  const writeDocument = (path, bytes) =>
    fileSystem.files.set(fileSystem.getDocumentUri(path), new Uint8Array(bytes));

  /** Renders `image` as export does. Other keys of the second parameter are edit values. */
  async function renderImage(image, { lut = null, maxTileSize, signal, ...changes } = {}) {
    const [inputUri, outputUri] = ["input.bmp", "output.bmp"].map(fileSystem.getCacheUri);
    const values = { ...NEUTRAL_VALUES, ...changes };
    await fileSystem.writeBytes(inputUri, encodeBitmapFile(image));
    await renderer.renderBitmapFile({ inputUri, outputUri, values, lut, maxTileSize, signal });
    return decodeBitmapFile(await fileSystem.readBytes(outputUri));
  }

  return {
    fileSystem,
    renderer,
    renderImage,

    async renderColors(colors, edit) {
      const input = createPixelImage(colors.length, 1, (x) => colors[x]);
      const output = await renderImage(input, edit);
      return colors.map((_, x) => getPixel(output, x, 0));
    },

    /** Stores `content`, the text or bytes of a .cube file, and returns a Lut record for it. */
    addLut(content, inputSpace = "srgb") {
      const id = createId();
      writeDocument(`luts/${id}.cube`, Buffer.from(content));
      return { id, filePath: `luts/${id}.cube`, inputSpace };
    },

    /** Stores `image` as a lossless proxy, and returns a photo record for it. */
    addPhoto(image) {
      const id = createId();
      const bytes = withDisposal((track) =>
        track(createRasterImage(image.pixels, image)).encodeToBytes(),
      );
      writeDocument(`proxies/${id}.png`, bytes);
      return { id, proxyPath: `proxies/${id}.png`, width: image.width, height: image.height };
    },
  };
}
