import {
  createRidge,
  createVerticalGradient,
  drawClouds,
  drawPine,
  drawReflection,
  fillBand,
  fillBelow,
  fillPolygon,
  LONG_EDGE,
  SHORT_EDGE,
} from "../drawing";

const HORIZON = 600;
const PEAKS = [
  { x: 1290, y: 290 },
  { x: 170, y: 300 },
  { x: 1010, y: 230 },
  { x: 440, y: 260 },
  { x: 720, y: 110 },
];
const TREE_COLORS = ["#12332c", "#1b4434", "#0d2824", "#2c5638", "#12332c", "#d9992b", "#b9721f"];

function drawPeak(context, random, peak) {
  const noise = createRidge(random, { y: 0, amplitude: 36, roughness: 0.7 });
  const outline = noise.map(([x, y]) => [x, peak.y + y + Math.abs(x - peak.x) ** 0.9 * 1.7]);
  const litColors = ["#fffaf0", "#f4e6da", "#a39c9e", "#64808c", "#6f9aa4"];
  fillBelow(context, outline, createVerticalGradient(context, peak.y, HORIZON, litColors));

  const rightSlope = outline.filter(([x]) => x >= peak.x);
  const [summitX, summitY] = rightSlope[0];
  const offsets = createRidge(random, { y: 0, amplitude: 80, roughness: 0.52 });
  const spine = offsets.map(([depth, x]) => [summitX + x - offsets[0][1], summitY + depth / 3]);
  const shadeColors = ["#9db8dc", "#6f8db6", "#3f5f86", "#3c6480", "#5c8c9c"];
  const shade = createVerticalGradient(context, peak.y, HORIZON, shadeColors);
  fillPolygon(context, [...rightSlope, [LONG_EDGE, LONG_EDGE], ...spine.reverse()], shade);
}

export function drawLake(context, random) {
  fillBand(context, 0, HORIZON, ["#1f62ae", "#5b9bd2", "#b4d6ea", "#eef2ec"]);
  drawClouds(context, random, { top: 60, bottom: 300, count: 9, color: "#ffffff" });
  PEAKS.forEach((peak) => drawPeak(context, random, peak));
  drawClouds(context, random, { top: 470, bottom: 560, count: 9, color: "#e4f0f4" });
  for (let index = 0; index < 620; index++) {
    const x = random() * LONG_EDGE;
    const height = (34 + ((x - 760) / 60) ** 2) * (0.5 + random() * 0.8);
    drawPine(context, random, { x, y: HORIZON, height }, TREE_COLORS[index % TREE_COLORS.length]);
  }
  drawReflection(context, random, { horizon: HORIZON, rippleWidth: 10 });
  fillBand(context, HORIZON, SHORT_EDGE, ["#1fa0a050", "#0a6a7888", "#043444e0"]);
  fillBand(context, HORIZON - 1, HORIZON + 5, ["#d8f0f0b0", "#d8f0f000"]);
}
