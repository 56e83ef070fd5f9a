/** Removes two differences of Skia's browser canvas from a phone's. Call it after App is loaded. */
export function matchNativeCanvas() {
  // It ignores colorSpace="srgb" and labels its pixels Display P3, which oversaturates the preview.
  Object.defineProperty(WebGL2RenderingContext.prototype, "drawingBufferColorSpace", { set() {} });

  // It never disposes a frame's picture, which retains every photo that was ever previewed.
  const { SkiaViewApi } = globalThis;
  const setJsiProperty = SkiaViewApi.setJsiProperty.bind(SkiaViewApi);
  const picturesByViewId = new Map();
  SkiaViewApi.setJsiProperty = (viewId, name, value) => {
    setJsiProperty(viewId, name, value);
    if (name !== "picture") return;
    picturesByViewId.get(viewId)?.dispose();
    picturesByViewId.set(viewId, value);
  };
}
