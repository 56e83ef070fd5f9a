import pLimit from "p-limit";
import { shallow } from "zustand/vanilla/shallow";
import { yieldToEventLoop } from "../../utils/async/yieldToEventLoop";
import { areEditValuesEqual } from "../../utils/edit/editValues";
import { alignToPixels, getFitRect, getLongEdge } from "../../utils/geometry/sizes";
import { getVisibleRegion, UNZOOMED } from "../../utils/geometry/zoom";

// Halation is computed from the screen image, and matches the export from about this size.
const MIN_IMAGE_SIZE = 1024;

/**
 * One photo of the preview. It draws the proxy at once, then a screen-sized decode of the original,
 * and over it a full-resolution detail while zoomed. `onChange` follows each new picture or error.
 */
export function createPreviewPage({ renderer, photo, boxSize, pixelRatio, onChange }) {
  const rect = alignToPixels(getFitRect(photo, boxSize), pixelRatio);
  const fittedScale = (getLongEdge(rect) * pixelRatio) / getLongEdge(photo);
  // Images are replaced under the same lock as renders, so none is disposed while it is drawn.
  const lock = pLimit(1);
  const lifetime = new AbortController();
  let requestedZoom = UNZOOMED;
  let detailRequest = null;
  let isRenderQueued = false;
  let edit = null;
  let image = null;
  let detail = null;
  let picture = null;
  let decodeError = null;
  let renderError = null;

  async function renderPicture() {
    // Slider events that arrive meanwhile share this render.
    await yieldToEventLoop();
    isRenderQueued = false;
    if (lifetime.signal.aborted) return;
    const previousPicture = picture;
    try {
      picture = await renderer.renderPreview({ photo, rect, image, detail, ...edit });
      renderError = null;
    } catch (error) {
      picture = null;
      // A missing proxy is no failure: the original replaces it.
      renderError = image ? error : null;
    }
    previousPicture?.dispose();
    onChange();
  }

  function requestRender() {
    if (isRenderQueued) return;
    isRenderQueued = true;
    lock(renderPicture);
  }

  async function loadImage() {
    const maxSize = Math.max(MIN_IMAGE_SIZE, Math.round(getLongEdge(photo) * fittedScale));
    const loadedImage = await renderer.loadOriginal({ photo, maxSize, signal: lifetime.signal });
    if (lifetime.signal.aborted) return loadedImage.dispose();
    image = loadedImage;
    requestRender();
  }

  function replaceDetail(nextDetail) {
    const previousDetail = detail;
    detail = nextDetail;
    lock(() => previousDetail?.image.dispose());
    if (previousDetail !== nextDetail) requestRender();
  }

  async function loadDetail(zoom, signal) {
    const region = getVisibleRegion(zoom, { boxSize, photoRect: rect }, photo);
    const maxSize = Math.ceil(getLongEdge(region) * fittedScale * zoom.scale);
    const detailImage = await renderer.loadOriginal({ photo, region, maxSize, signal });
    if (signal.aborted) return detailImage.dispose();
    replaceDetail({ image: detailImage, region });
  }

  loadImage().catch((error) => {
    if (lifetime.signal.aborted) return;
    decodeError = error;
    onChange();
  });

  return {
    requestRender,
    getPicture: () => (decodeError ? null : picture),
    getError: () => decodeError ?? renderError,

    /** `nextEdit` is `{ values, lut }`. */
    setEdit(nextEdit) {
      if (edit?.lut === nextEdit.lut && areEditValuesEqual(edit.values, nextEdit.values)) return;
      edit = nextEdit;
      requestRender();
    },

    /** Rejects when the detail cannot be decoded; the screen-sized image then stays. */
    async setZoom(zoom) {
      // A pinch and its simultaneous pan both report their end.
      if (shallow(zoom, requestedZoom)) return;
      requestedZoom = zoom;
      detailRequest?.abort();
      if (zoom.scale === 1) return replaceDetail(null);
      detailRequest = new AbortController();
      await loadDetail(zoom, detailRequest.signal);
    },

    dispose() {
      lifetime.abort();
      detailRequest?.abort();
      lock(() => [picture, image, detail?.image].forEach((object) => object?.dispose()));
    },
  };
}
