import { recordPageRow } from "../../rendering/recordPreview";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import { getPageWidth } from "../../utils/geometry/paging";
import { UNZOOMED } from "../../utils/geometry/zoom";
import { createPreviewPage } from "./createPreviewPage";

const ORIGINAL_EDIT = { values: NEUTRAL_VALUES, lut: null };

/**
 * Keeps the current photo and its two neighbors rendered, each with its own settings, in step with
 * the database. `onPicture(picture, firstPageIndex)` receives them side by side, and owns the
 * picture. `onStatus` receives the current photo's "loading", "ready" or error code.
 */
export function createPreviewSession(runtime, { boxSize, pixelRatio, onPicture, onStatus }) {
  const { database, messages, renderer, services } = runtime;
  const pagesByPhotoId = new Map();
  let view = { photoId: null, isOriginalShown: false };
  let row = { firstPageIndex: 0, pages: [] };
  let status = null;

  const getCurrentPage = () => pagesByPhotoId.get(view.photoId);

  function getEdit({ settingsId }, changes) {
    const values = { ...database.editSettings.get(settingsId), ...changes };
    return { values, lut: database.luts.get(values.lutId) ?? null };
  }

  function publishRow() {
    const page = getCurrentPage();
    if (!page) return;
    const pictures = row.pages.map(({ getPicture }) => getPicture());
    onPicture(recordPageRow(pictures, getPageWidth(boxSize)), row.firstPageIndex);
    const previousStatus = status;
    status = getPageStatus(page);
    if (status !== previousStatus) onStatus(status);
  }

  function ensurePage(photo) {
    if (!pagesByPhotoId.has(photo.id)) {
      const options = { renderer, photo, boxSize, pixelRatio, onChange: publishRow };
      pagesByPhotoId.set(photo.id, createPreviewPage(options));
    }
    const page = pagesByPhotoId.get(photo.id);
    page.setEdit(
      view.isOriginalShown && photo.id === view.photoId ? ORIGINAL_EDIT : getEdit(photo),
    );
    return page;
  }

  function disposeOtherPages(keptPages) {
    for (const [photoId, page] of pagesByPhotoId) {
      if (keptPages.includes(page)) continue;
      pagesByPhotoId.delete(photoId);
      page.dispose();
    }
  }

  function updatePages() {
    const photos = database.photos.getAll();
    const index = photos.findIndex((photo) => photo.id === view.photoId);
    if (index === -1) return;
    // The current page is created first, so that it is decoded first.
    ensurePage(photos[index]);
    const firstPageIndex = Math.max(0, index - 1);
    row = { firstPageIndex, pages: photos.slice(firstPageIndex, index + 2).map(ensurePage) };
    disposeOtherPages(row.pages);
    publishRow();
  }

  const unsubscribers = [
    ...["photos", "editSettings", "luts"].map((name) =>
      database[name].store.subscribe(updatePages),
    ),
    // iOS discards GPU work in the background, and can clear the canvas.
    services.system.subscribeToForeground((isForeground) => {
      if (isForeground) pagesByPhotoId.forEach((page) => page.requestRender());
    }),
  ];

  return {
    /** `nextView` is `{ photoId, isOriginalShown }`. */
    showPhoto(nextView) {
      if (nextView.photoId !== view.photoId) getCurrentPage()?.setZoom(UNZOOMED);
      view = nextView;
      updatePages();
    },

    /** Shows the current photo with `changes` that are not saved yet. */
    previewChanges(changes) {
      getCurrentPage()?.setEdit(getEdit(database.photos.get(view.photoId), changes));
    },

    async setZoom(zoom) {
      try {
        await getCurrentPage()?.setZoom(zoom);
      } catch (error) {
        if (error.code !== "ERR_ABORTED")
          messages.showConfirmation("Full detail couldn’t be loaded");
      }
    },

    dispose() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      disposeOtherPages([]);
    },
  };
}

function getPageStatus(page) {
  const error = page.getError();
  if (error) return error.code ?? "ERR_RENDER";
  return page.getPicture() ? "ready" : "loading";
}
