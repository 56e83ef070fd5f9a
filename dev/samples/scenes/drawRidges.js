import {
  createRidge,
  createVerticalGradient,
  drawClouds,
  drawGlow,
  drawPine,
  fillBand,
  fillBelow,
  fillEllipse,
} from "../drawing";

const LAYERS = [
  { y: 470, colors: ["#d9968c", "#fbc79c"], treeHeight: 0 },
  { y: 545, colors: ["#a9758a", "#eeac94"], treeHeight: 0 },
  { y: 630, colors: ["#6f5a80", "#c98f8e"], treeHeight: 0 },
  { y: 735, colors: ["#3d4068", "#8d7088"], treeHeight: 24 },
  { y: 850, colors: ["#1e2947", "#4b4a6b"], treeHeight: 56 },
  { y: 1000, colors: ["#0b1322", "#0b1322"], treeHeight: 150 },
];

export function drawRidges(context, random) {
  const sun = { x: 880, y: 360 };
  fillBand(context, 0, 620, ["#44608f", "#a592ac", "#f6b596", "#ffd9a0", "#ffe6b8"]);
  drawClouds(context, random, { top: 70, bottom: 300, count: 9, color: "#ffc9ae" });
  drawGlow(context, { ...sun, radius: 560 }, "#ffe3a8");

  for (const { y, colors, treeHeight } of LAYERS) {
    const ridge = createRidge(random, { y, amplitude: 110, roughness: treeHeight ? 0.42 : 0.52 });
    const gradient = createVerticalGradient(context, y - 30, y + 150, colors);
    fillBelow(context, ridge, gradient);
    const treePoints = ridge.filter(() => treeHeight > 0 && random() < 18 / treeHeight);
    for (const [x, treeY] of treePoints) {
      drawPine(
        context,
        random,
        { x, y: treeY + 8, height: treeHeight * (0.5 + random()) },
        gradient,
      );
    }
  }
  drawGlow(context, { ...sun, radius: 900, opacity: 0.25 }, "#ffb070");
  fillEllipse(context, { ...sun, radius: 34 }, "#fffdf4");
  drawGlow(context, { ...sun, radius: 110 }, "#ffffff");
}
