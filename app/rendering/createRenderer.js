import { ImageFormat } from "@shopify/react-native-skia";
import pLimit from "p-limit";
import { createResourceCache } from "../utils/cache/createResourceCache";
import { getFitScale, reduceSize } from "../utils/geometry/sizes";
import { createGlowMap } from "./createGlowMap";
import { createLutTextureStore } from "./createLutTextureStore";
import { createRenderTarget } from "./createRenderTarget";
import { createSampleScene } from "./createSampleScene";
import { drawEditedPhoto } from "./drawEditedPhoto";
import { createRasterImage, decodeImage, drawIntoRect, getImageRect, SAMPLING } from "./images";
import { renderBitmapTiles } from "./renderBitmapTiles";
import { withDisposal } from "./withDisposal";

// 4096 is the smallest texture limit among supported phones, and JavaScript cannot query the limit.
const TILE_TARGET_SIZE = { width: 4096, height: 1024 };
const SCRATCH_TARGET_SIZE = { width: 1024, height: 1024 };
// The editor's photo and its two neighbors.
const MAX_LOADED_PROXY_COUNT = 3;
const THUMBNAIL_QUALITY = 88;

/**
 * Owns the Skia surfaces and image caches. In every method `lut` is a Lut record or null, and a
 * LUT whose file cannot be read rejects with code ERR_LUT_UNREADABLE.
 */
export function createRenderer({ fileSystem }) {
  const scratchTarget = createRenderTarget(SCRATCH_TARGET_SIZE);
  const tileTarget = createRenderTarget(TILE_TARGET_SIZE);
  const lockTileTarget = pLimit(1);
  const proxies = createResourceCache(MAX_LOADED_PROXY_COUNT);
  const { writeLutTexture, deleteLutTexture, withLutTexture } = createLutTextureStore(fileSystem);

  async function loadProxy(photo) {
    if (photo === null) return createSampleScene(scratchTarget);
    return decodeImage(await fileSystem.readBytes(fileSystem.getDocumentUri(photo.proxyPath)));
  }

  function withProxy(photo, callback) {
    return proxies.withResource(photo?.proxyPath ?? "sample", () => loadProxy(photo), callback);
  }

  function renderReduced(edit, getScale) {
    const imageRect = getImageRect(edit.image);
    const fitScale = getFitScale(imageRect, SCRATCH_TARGET_SIZE);
    const size = reduceSize(imageRect, getScale(imageRect), fitScale);
    withDisposal((track) => {
      const glowMap = track(createGlowMap(scratchTarget, edit));
      scratchTarget.draw(size, (canvas) =>
        drawIntoRect(canvas, edit.image, size, () =>
          drawEditedPhoto(canvas, { ...edit, glowMap, sampling: SAMPLING.mipmapped }),
        ),
      );
    });
    return { pixels: scratchTarget.readPixels(size), ...size };
  }

  function renderProxy({ photo, values, lut }, getScale) {
    return withProxy(photo, (image) =>
      withLutTexture(lut, (lutTexture) => renderReduced({ image, values, lutTexture }, getScale)),
    );
  }

  return {
    writeLutTexture,
    deleteLutTexture,

    /** Resolves to the edited proxy as RGBA `{ pixels, width, height }`, within `maxSize`. */
    readProxyPixels: ({ maxSize, ...edit }) =>
      renderProxy(edit, ({ width, height }) => maxSize / Math.max(width, height)),

    /** Resolves to the edited proxy as JPEG bytes. A null `photo` renders the sample scene. */
    async renderThumbnail({ shortEdge, ...edit }) {
      const getScale = ({ width, height }) => shortEdge / Math.min(width, height);
      const { pixels, ...size } = await renderProxy(edit, getScale);
      return withDisposal((track) =>
        track(createRasterImage(pixels, size)).encodeToBytes(ImageFormat.JPEG, THUMBNAIL_QUALITY),
      );
    },

    /** Renders BMP to BMP at full size. Rejects with code ERR_ABORTED once `signal` is aborted. */
    renderBitmapFile({ inputUri, outputUri, values, lut, signal, maxTileSize = TILE_TARGET_SIZE }) {
      const job = { inputUri, outputUri, values, signal, maxTileSize };
      return lockTileTarget(() =>
        withLutTexture(lut, (lutTexture) =>
          renderBitmapTiles({ ...job, lutTexture, fileSystem, tileTarget, scratchTarget }),
        ),
      );
    },
  };
}
