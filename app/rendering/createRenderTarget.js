import { AlphaType, ClipOp, ColorType, Skia } from "@shopify/react-native-skia";
import { CodedError } from "../utils/CodedError";
import { createRasterImage } from "./images";

/**
 * A long-lived offscreen GPU surface of the JavaScript thread, allocated on first use. Each method
 * works on the area of `size` at its top left. `maxSize` must not exceed 4096 pixels a side.
 */
export function createRenderTarget(maxSize) {
  let surface = null;

  function getSurface() {
    surface ??= Skia.Surface.MakeOffscreen(maxSize.width, maxSize.height);
    if (surface === null) {
      throw new CodedError("ERR_RENDER", `No surface of ${maxSize.width} × ${maxSize.height}`);
    }
    return surface;
  }

  function readPixels({ width, height }) {
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const canvas = getSurface().getCanvas();
    const pixels = canvas.readPixels(0, 0, { width, height, ...format });
    if (pixels === null) {
      throw new CodedError("ERR_RENDER", `readPixels failed for ${width} × ${height}`);
    }
    return pixels;
  }

  return {
    maxSize,
    readPixels,

    /** Calls `drawContent(canvas)`. The surface is not cleared, so the content must be opaque. */
    draw({ width, height }, drawContent) {
      const canvas = getSurface().getCanvas();
      const saveCount = canvas.save();
      try {
        canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, false);
        drawContent(canvas);
      } finally {
        canvas.restoreToCount(saveCount);
      }
      // Recorded commands retain their images until they are flushed.
      surface.flush();
    },

    /** Copies on the GPU. The result can be drawn on this target only. */
    createSnapshot: ({ width, height }) =>
      getSurface().makeImageSnapshot({ x: 0, y: 0, width, height }),

    readRasterImage: (size) => createRasterImage(readPixels(size), size),
  };
}
