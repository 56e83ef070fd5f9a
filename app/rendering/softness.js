import { BlendMode, ClipOp, Skia, TileMode } from "@shopify/react-native-skia";
import { getMeanEdge } from "../utils/geometry/sizes";
import { withDisposal } from "./withDisposal";

const SIGMA_PER_MEAN_EDGE = 0.0018;
const MAX_BLEND = 0.15;

function getSigma(photoSize) {
  return SIGMA_PER_MEAN_EDGE * getMeanEdge(photoSize);
}

/** Returns the distance in pixels over which softness reads its neighbors. */
export function getSoftnessRadius(photoSize, softness) {
  return softness === 0 ? 0 : Math.ceil(3 * getSigma(photoSize));
}

function createSoftnessPaint(sigma, opacity) {
  return withDisposal((track) => {
    const opacityMatrix = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, opacity, 0];
    // The blur fades to transparent at the borders, where the sharp image then shows through it.
    const blur = track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null));
    const translucentBlur = track(
      Skia.ImageFilter.MakeColorFilter(track(Skia.ColorFilter.MakeMatrix(opacityMatrix)), blur),
    );
    // MakeBlend accepts no null background, so a zero offset stands for the layer's content.
    const sharp = track(Skia.ImageFilter.MakeOffset(0, 0, null));
    const paint = Skia.Paint();
    paint.setImageFilter(
      track(Skia.ImageFilter.MakeBlend(BlendMode.SrcOver, sharp, translucentBlur)),
    );
    return paint;
  });
}

/** Calls `draw`, which fills `rect`, and blends a small blur of its output over it. */
export function drawSoftened(canvas, { rect, photoSize, softness }, draw) {
  if (softness === 0) {
    draw();
    return;
  }
  withDisposal((track) => {
    const paint = track(createSoftnessPaint(getSigma(photoSize), (MAX_BLEND * softness) / 100));
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.saveLayer(paint);
    draw();
    canvas.restore();
    canvas.restore();
  });
}
