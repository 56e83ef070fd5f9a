import { Skia } from "@shopify/react-native-skia";
import { createRenderTarget } from "../../app/rendering/createRenderTarget";

const target = createRenderTarget({ width: 512, height: 512 });

/** Returns the RGBA image of the top left `size` of `picture`, drawn on black. */
export function rasterizePicture(picture, size) {
  target.draw(size, (canvas) => {
    canvas.clear(Skia.Color("black"));
    canvas.drawPicture(picture);
  });
  return { ...size, pixels: target.readPixels(size) };
}

/**
 * Spies on every CanvasKit factory that rendering uses, until `jest.restoreAllMocks()`.
 * Returns a function that lists the factory names of the objects that are not disposed yet.
 */
export function trackSkiaObjects() {
  const { CanvasKit } = globalThis;
  const spies = [
    [Skia, "Paint"],
    [Skia, "PictureRecorder"],
    [CanvasKit, "MakeImage"],
    [CanvasKit, "MakeImageFromEncoded"],
    [CanvasKit.Image.prototype, "makeShaderOptions"],
    [CanvasKit.PictureRecorder.prototype, "finishRecordingAsPicture"],
    [CanvasKit.RuntimeEffect.prototype, "makeShaderWithChildren"],
    [CanvasKit.Surface.prototype, "makeImageSnapshot"],
  ].map(([owner, name]) => ({ name, spy: jest.spyOn(owner, name) }));

  return () =>
    spies.flatMap(({ name, spy }) =>
      spy.mock.results.filter(({ value }) => !(value.ref ?? value).isDeleted()).map(() => name),
    );
}
