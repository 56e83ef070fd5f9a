import { ImageFormat } from "@shopify/react-native-skia";
import pLimit from "p-limit";
import { isEdited } from "../utils/edit/editValues";
import { getFitScale, getLongEdge, reduceSize } from "../utils/geometry/sizes";
import { assertNotAborted } from "../utils/async/assertNotAborted";
import { createFilmMaps } from "./createFilmMaps";
import { createLutTextureStore } from "./createLutTextureStore";
import { createPhotoLoader } from "./createPhotoLoader";
import { createRenderTarget } from "./createRenderTarget";
import { drawEditedPhoto } from "./drawEditedPhoto";
import {
  createRasterImage,
  drawIntoRect,
  getImageRect,
  getReductionSampling,
  MAX_TEXTURE_SIZE,
  SAMPLING,
} from "./images";
import { recordPreview } from "./recordPreview";
import { renderBitmapTiles } from "./renderBitmapTiles";
import { withAsyncDisposal, withDisposal } from "./withDisposal";

// 8 MB. An export holds four strips and two tiles of at most this size.
const TILE_SIZE = { width: MAX_TEXTURE_SIZE, height: 512 };
const SCRATCH_SIZE = { width: 1536, height: 1536 };
const FALLBACK_PROXY_SIZE = 1024;
const THUMBNAIL_QUALITY = 88;

/**
 * Owns the Skia surfaces and image caches. In every method `lut` is a Lut record or null, and a
 * LUT whose file cannot be read rejects with code ERR_LUT_UNREADABLE.
 */
export function createRenderer(services) {
  const { fileSystem } = services;
  const scratchTarget = createRenderTarget(SCRATCH_SIZE);
  const tileTarget = createRenderTarget(TILE_SIZE);
  const lockTileTarget = pLimit(1);
  const { withProxy, loadOriginal } = createPhotoLoader(services, scratchTarget);
  const { writeLutTexture, deleteLutTexture, withLutTexture } = createLutTextureStore(fileSystem);

  function renderReduced(edit, getScale, getSampling) {
    const imageRect = getImageRect(edit.image);
    const size = reduceSize(imageRect, getScale(imageRect), getFitScale(imageRect, SCRATCH_SIZE));
    const sampling = getSampling(size.width / imageRect.width);
    withDisposal((track) => {
      const filmMaps = createFilmMaps(scratchTarget, edit, track);
      scratchTarget.draw(size, (canvas) =>
        drawIntoRect(canvas, edit.image, size, () =>
          drawEditedPhoto(canvas, { ...edit, ...filmMaps, sampling }),
        ),
      );
    });
    return { pixels: scratchTarget.readPixels(size), ...size };
  }

  function renderProxy({ photo, values, lut }, getScale, getSampling) {
    return withProxy(photo, (image) =>
      withLutTexture(lut, (lutTexture) =>
        renderReduced({ image, values, lutTexture }, getScale, getSampling),
      ),
    );
  }

  /** The maps are smaller than a proxy, so the full-size pixels are read only once. */
  async function loadFilmMaps(photo, edit, track) {
    if (edit.values.halation === 0 && edit.values.softness === 0) return {};
    const createMaps = (image) => createFilmMaps(scratchTarget, { ...edit, image }, track);
    return withProxy(photo, createMaps).catch(async () =>
      createMaps(track(await loadOriginal({ photo, maxSize: FALLBACK_PROXY_SIZE }))),
    );
  }

  function renderTiles({ photo, inputWrite, ...job }, edit) {
    return withAsyncDisposal(async (track) => {
      const filmMaps = await loadFilmMaps(photo, edit, track);
      await inputWrite;
      await renderBitmapTiles({ ...job, fileSystem, tileTarget, edit: { ...edit, ...filmMaps } });
    });
  }

  return {
    writeLutTexture,
    deleteLutTexture,
    loadOriginal,

    /**
     * Resolves to the edited proxy as RGBA `{ pixels, width, height }`, within `maxSize`.
     * They are samples for statistics, and not averages, which would hide clipped pixels.
     */
    readProxyPixels: ({ maxSize, ...edit }) =>
      renderProxy(
        edit,
        (size) => maxSize / getLongEdge(size),
        () => SAMPLING.linear,
      ),

    /** Resolves to the edited proxy as JPEG bytes. A null `photo` renders the sample scene. */
    async renderThumbnail({ shortEdge, ...edit }) {
      const getScale = ({ width, height }) => shortEdge / Math.min(width, height);
      const { pixels, ...size } = await renderProxy(edit, getScale, getReductionSampling);
      return withDisposal((track) =>
        track(createRasterImage(pixels, size)).encodeToBytes(ImageFormat.JPEG, THUMBNAIL_QUALITY),
      );
    },

    /** Resolves to the picture of `recordPreview`, drawn from the proxy while `image` is null. */
    renderPreview({ lut, ...preview }) {
      const record = (image) =>
        withLutTexture(lut, (lutTexture) =>
          recordPreview(scratchTarget, { ...preview, image, lutTexture }),
        );
      return preview.image ? record(preview.image) : withProxy(preview.photo, record);
    },

    /**
     * Renders the BMP of `photo` at `inputUri` to a BMP of the same size at `outputUri`, and may
     * consume the input. The LUT and the blurs are prepared while the promise `inputWrite` is pending.
     * Rejects with code ERR_ABORTED once `signal` is aborted.
     */
    async renderBitmapFile({ values, lut, ...job }) {
      assertNotAborted(job.signal);
      if (!lut && !isEdited(values)) {
        await job.inputWrite;
        return fileSystem.moveFile(job.inputUri, job.outputUri);
      }
      return lockTileTarget(() =>
        withLutTexture(lut, (lutTexture) => renderTiles(job, { values, lutTexture })),
      );
    },
  };
}
