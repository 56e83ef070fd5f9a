// Draws the app icons, the splash image and the in-app mark into assets/images/.

import { mkdir, writeFile } from "node:fs/promises";
import initializeCanvasKit from "canvaskit-wasm";
import { drawColorLogo, drawMonochromeLogo, LOGO_CANVAS_SIZE } from "./icon/drawLogo.mjs";

const OUTPUT_DIRECTORY = new URL("../assets/images/", import.meta.url);

const TILT_DEGREES = -7;
const WIDE_HALO = { color: "#ff8a00c0", blurSigma: 84 };
const NARROW_HALO = { color: "#ff8a0090", blurSigma: 44 };

/** Android crops the adaptive icon and the splash image to a circle, hence their small `scale`. */
const IMAGES = [
  { name: "icon-light", background: "#000000", halo: WIDE_HALO, scale: 1.08 },
  { name: "icon-dark", halo: NARROW_HALO, scale: 1.08 },
  { name: "icon-tinted", background: "#000000", isGrayscale: true, scale: 1.08 },
  { name: "icon-adaptive", halo: WIDE_HALO, scale: 0.68 },
  { name: "icon-monochrome", drawLogo: drawMonochromeLogo, scale: 0.68 },
  { name: "splash", halo: NARROW_HALO, scale: 0.92 },
  { name: "logo-mark", size: 192, scale: 1.45 },
];

const CanvasKit = await initializeCanvasKit();

function renderImage({
  size = LOGO_CANVAS_SIZE,
  drawLogo = drawColorLogo,
  background = "#00000000",
  scale,
  halo,
  isGrayscale,
}) {
  const surface = CanvasKit.MakeSurface(size, size);
  const canvas = surface.getCanvas();
  const pixelScale = (scale * size) / LOGO_CANVAS_SIZE;
  canvas.clear(CanvasKit.parseColorString(background));
  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.scale(pixelScale, pixelScale);
  canvas.rotate(TILT_DEGREES, 0, 0);
  drawLogo(CanvasKit, canvas, halo);
  canvas.restore();
  if (isGrayscale) canvas.drawColor(CanvasKit.BLACK, CanvasKit.BlendMode.Saturation);
  const bytes = surface.makeImageSnapshot().encodeToBytes();
  surface.dispose();
  return bytes;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const image of IMAGES) {
  await writeFile(new URL(`${image.name}.png`, OUTPUT_DIRECTORY), renderImage(image));
}
