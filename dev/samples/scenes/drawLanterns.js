import {
  createRadialGradient,
  drawGlow,
  fillBand,
  fillEllipse,
  LONG_EDGE,
  SHORT_EDGE,
} from "../drawing";

const BOKEH_COLORS = ["#ffb04a", "#ff7a3c", "#ffd98a", "#3cb4c0"];
const PAPER_COLORS = [
  ["#fffbe0", "#ffb347", "#ee4f22", "#961a14"],
  ["#ffffff", "#ffe9a8", "#ffb648", "#c2661a"],
];
const STRINGS = [
  { y: 1130, slope: 0.06, radius: 17 },
  { y: 1020, slope: -0.12, radius: 28 },
  { y: 620, slope: 0.16, radius: 50 },
  { y: 330, slope: -0.22, radius: 96 },
];

function drawLantern(context, { x, y: stringY, radius }, colors) {
  const y = stringY + radius * 1.5;
  drawGlow(context, { x, y, radius: radius * 3.2, opacity: 0.7 }, colors[2]);
  context.fillStyle = "#24100c";
  context.fillRect(x - radius * 0.015, stringY, radius * 0.03, radius * 3);
  context.fillRect(x - radius * 0.34, y - radius * 1.16, radius * 0.68, radius * 2.32);
  fillEllipse(
    context,
    { x, y: y + radius * 1.6, radius: radius * 0.05, radiusY: radius * 0.3 },
    colors[3],
  );
  const paper = createRadialGradient(
    context,
    { x, y: y + radius * 0.15, radius: radius * 1.2 },
    colors,
  );
  fillEllipse(context, { x, y, radius, radiusY: radius * 1.08 }, paper);

  context.strokeStyle = "#7a1c0838";
  context.lineWidth = radius * 0.018;
  for (const fraction of [0.16, 0.46, 0.72, 0.91]) {
    context.beginPath();
    context.ellipse(x, y, radius * fraction, radius * 1.08, 0, 0, 2 * Math.PI);
    context.stroke();
  }
}

function drawString(context, { y, slope, radius }) {
  const getY = (x) => y + slope * x + Math.sin((x / SHORT_EDGE) * Math.PI) * 60;
  context.strokeStyle = "#120a0c";
  context.lineWidth = radius * 0.04;
  context.beginPath();
  for (let x = 0; x <= SHORT_EDGE; x += 20) context.lineTo(x, getY(x));
  context.stroke();
  for (let index = 0; index * radius * 3.5 < SHORT_EDGE; index++) {
    const x = (index + 0.48) * radius * 3.5;
    drawLantern(context, { x, y: getY(x), radius }, PAPER_COLORS[index % 3 === 2 ? 1 : 0]);
  }
}

export function drawLanterns(context, random) {
  fillBand(context, 0, LONG_EDGE, ["#04121f", "#0a2c3e", "#173846", "#34222c", "#140a10"]);
  context.globalCompositeOperation = "lighter";
  for (let index = 0; index < 130; index++) {
    const disc = {
      x: random() * SHORT_EDGE,
      y: 1360 + (random() - random()) * 190,
      radius: 10 + random() ** 2 * 38,
    };
    context.globalAlpha = 0.05 + random() ** 3 * 0.45;
    fillEllipse(context, disc, BOKEH_COLORS[index % BOKEH_COLORS.length]);
  }
  context.globalAlpha = 1;
  context.globalCompositeOperation = "source-over";
  STRINGS.forEach((string) => drawString(context, string));
}
