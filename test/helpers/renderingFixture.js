import { PNG } from "pngjs";
import { createRenderer } from "../../app/rendering/createRenderer";
import { createId } from "../../app/utils/createId";
import { NEUTRAL_VALUES } from "../../app/utils/edit/editValues";
import { getLongEdge, reduceSize } from "../../app/utils/geometry/sizes";
import { DEFAULT_PREFERENCES } from "../../app/utils/session/options";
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

function createProxyImage(image) {
  const scale = DEFAULT_PREFERENCES.proxySize / getLongEdge(image);
  if (scale >= 1) return image;
  const { width, height } = reduceSize(image, scale);
  return createPixelImage(width, height, (x, y) =>
    getPixel(image, Math.floor(x / scale), Math.floor(y / scale)),
  );
}

/** The real renderer on a file system in memory. Images are those of pixelImages.js. */
export function createRenderingFixture() {
  const fileSystem = createMemoryFileSystem();
  const renderer = createRenderer({ fileSystem });
  const writeDocument = (path, bytes) =>
    fileSystem.files.set(fileSystem.getDocumentUri(path), new Uint8Array(bytes));

  /** Stores a lossless proxy of `image`, and returns a photo record for it. */
  function addPhoto(image) {
    const id = createId();
    const { pixels, ...size } = createProxyImage(image);
    writeDocument(
      `proxies/${id}.png`,
      PNG.sync.write({ ...size, data: Buffer.from(pixels) }, { filterType: 0 }),
    );
    return { id, proxyPath: `proxies/${id}.png`, width: image.width, height: image.height };
  }

  /** Renders `image` as export does. Other keys of the second parameter are edit values. */
  async function renderImage(image, { lut = null, maxTileSize, signal, ...changes } = {}) {
    const [inputUri, outputUri] = ["input.bmp", "output.bmp"].map(fileSystem.getCacheUri);
    const values = { ...NEUTRAL_VALUES, ...changes };
    await fileSystem.writeBytes(inputUri, encodeBitmapFile(image));
    const job = { photo: addPhoto(image), inputUri, outputUri, maxTileSize, signal };
    await renderer.renderBitmapFile({ ...job, values, lut });
    return decodeBitmapFile(await fileSystem.readBytes(outputUri));
  }

  return {
    fileSystem,
    renderer,
    renderImage,
    addPhoto,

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
  };
}
