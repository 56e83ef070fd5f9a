import {
  createVerticalGradient,
  drawClouds,
  drawGlow,
  fillBand,
  fillBelow,
  fillPolygon,
  SHORT_EDGE,
} from "../drawing";

const DUNES = [
  { x: 780, y: 640, height: 90, lit: ["#f1c39a", "#e8b088"], shaded: ["#bb8f8c", "#d3a08a"] },
  { x: 230, y: 660, height: 150, lit: ["#f6bb80", "#e49c68"], shaded: ["#96666e", "#bd7f6c"] },
  { x: 660, y: 740, height: 260, lit: ["#fbb366", "#d97c40"], shaded: ["#63394a", "#a05a46"] },
  { x: 340, y: 1010, height: 300, lit: ["#f7a04c", "#b9541f"], shaded: ["#3a2034", "#6e3226"] },
];

function drawRipples(context, random, outline, height) {
  context.strokeStyle = "#7a30101c";
  for (let depth = 14; depth < height * 1.8; depth += 5 + depth * 0.025) {
    const phase = depth * 0.06 + random();
    context.lineWidth = 1 + depth * 0.008;
    context.beginPath();
    for (const [x, y] of outline) {
      context.lineTo(x, y + depth + Math.sin(x * 0.035 + phase) * (1.5 + depth * 0.014));
    }
    context.stroke();
  }
}

function drawDune(context, random, { x, y, height, lit, shaded }) {
  const outline = Array.from({ length: SHORT_EDGE / 10 + 1 }, (_, index) => {
    const distance = Math.hypot(index * 10 - x, 30) - 30;
    return [index * 10, y + height * Math.tanh(distance / 560)];
  });
  const bottom = y + height * 1.8;
  fillBelow(context, outline, createVerticalGradient(context, y, bottom, lit));
  drawRipples(context, random, outline, height);

  const crest = Array.from({ length: 81 }, (_, index) => {
    const depth = 1 - index / 80;
    const sway = Math.sin(depth ** 0.7 * 7.5) * depth ** 0.7 * 0.55 + depth * 0.5;
    return [x + sway * height, y + depth * (bottom - y)];
  });
  const shadow = [...outline.filter((point) => point[0] >= x), [SHORT_EDGE, bottom], ...crest];
  fillPolygon(context, shadow, createVerticalGradient(context, y, bottom, shaded));
}

export function drawDunes(context, random) {
  fillBand(context, 0, 760, ["#14508a", "#2f78ac", "#6fa9c6", "#c3d2d0", "#fbe0bc"]);
  drawGlow(context, { x: -60, y: 480, radius: 760, opacity: 0.8 }, "#fff0d0");
  drawClouds(context, random, { top: 280, bottom: 560, count: 7, color: "#fff3e4" });
  DUNES.forEach((dune) => drawDune(context, random, dune));
}
