// Draws the empty gallery's illustration: one landscape, printed with three different looks.

import { writeFile } from "node:fs/promises";
import initializeCanvasKit from "canvaskit-wasm";

const OUTPUT_URL = new URL("../assets/images/empty-gallery.png", import.meta.url);
const [WIDTH, HEIGHT] = [1020, 870];
const PAPER = [-204, -264, 204, 264];
const PICTURE = [-186, -246, 186, 246];

/** `tones` run from the deepest shadow to the sun. */
const PRINTS = [
  {
    x: -262,
    y: 42,
    degrees: -13,
    scale: 0.8,
    paper: "#8d9496",
    tones: ["#020a0e", "#0a3340", "#236a76", "#6fa5a2", "#cfe0d8"],
  },
  {
    x: 262,
    y: 42,
    degrees: 13,
    scale: 0.8,
    paper: "#96928c",
    tones: ["#060606", "#262524", "#575552", "#96938d", "#dcd9d2"],
  },
  {
    x: 0,
    y: 0,
    degrees: -1.5,
    scale: 1.06,
    paper: "#fff4de",
    tones: ["#150703", "#6e2508", "#dd6a04", "#ffb52e", "#fffaf0"],
  },
];

const LANDSCAPE_SOURCE = `
uniform float4 tones[5];

float getRidgeY(float x, float layer) {
  float phase = x * (0.0165 - 0.0016 * layer) + layer * 2.4 + 0.9;
  return -12.0 + layer * 50.0 + (17.0 + 2.0 * layer) * sin(phase) + 7.0 * sin(phase * 2.3 + layer) + 2.2 * sin(phase * 5.7);
}

half4 main(float2 point) {
  float sunDistance = distance(point, float2(38.0, -74.0));
  float level = 0.42 + 0.2 * smoothstep(-260.0, 0.0, point.y) + 0.34 * exp(-sunDistance / 130.0);
  level = mix(level, 1.0, smoothstep(47.0, 45.5, sunDistance));
  for (float layer = 0.0; layer < 5.0; layer += 1.0) {
    float depth = point.y - getRidgeY(point.x, layer);
    float haze = 0.11 * smoothstep(0.0, 90.0, depth) * (1.0 - layer / 4.0);
    level = mix(level, 0.52 - 0.128 * layer + haze, smoothstep(-0.7, 0.7, depth));
  }
  float3 color = tones[0].rgb;
  for (int index = 1; index < 5; index++) {
    color = mix(color, tones[index].rgb, clamp(level * 4.0 - float(index - 1), 0.0, 1.0));
  }
  return half4(color, 1.0);
}`;

const CanvasKit = await initializeCanvasKit();
const surface = CanvasKit.MakeSurface(WIDTH, HEIGHT);
const canvas = surface.getCanvas();
const landscape = CanvasKit.RuntimeEffect.Make(LANDSCAPE_SOURCE);

function fillRect(bounds, radius, { color = "#000000", blurSigma, shader }) {
  const paint = new CanvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(CanvasKit.parseColorString(color));
  if (shader) paint.setShader(shader);
  if (blurSigma)
    paint.setMaskFilter(CanvasKit.MaskFilter.MakeBlur(CanvasKit.BlurStyle.Normal, blurSigma, true));
  canvas.drawRRect(CanvasKit.RRectXY(bounds, radius, radius), paint);
}

function drawPrint({ x, y, degrees, scale, paper, tones }) {
  const uniforms = tones.flatMap((tone) => [...CanvasKit.parseColorString(tone)]);
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(degrees, 0, 0);
  canvas.scale(scale, scale);
  fillRect(PAPER, 16, { blurSigma: 30 });
  fillRect(PAPER, 16, { color: paper });
  fillRect(PICTURE, 4, { shader: landscape.makeShader(uniforms) });
  canvas.restore();
}

canvas.clear(CanvasKit.BLACK);
canvas.translate(WIDTH / 2, HEIGHT / 2 + 40);
fillRect([-250, -290, 250, 190], 240, { color: "#ff8a0058", blurSigma: 70 });
PRINTS.forEach(drawPrint);
await writeFile(OUTPUT_URL, surface.makeImageSnapshot().encodeToBytes());
