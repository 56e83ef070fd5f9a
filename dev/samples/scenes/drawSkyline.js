import {
  drawClouds,
  drawGlow,
  drawReflection,
  drawStars,
  fillBand,
  fillEllipse,
  LONG_EDGE,
} from "../drawing";

const HORIZON = 640;
const WINDOW_COLORS = ["#ffd58a", "#ffb75e", "#fff1cf", "#a8dcff"];

function drawWindows(context, random, { left, top, width }) {
  context.fillStyle = WINDOW_COLORS[Math.floor(random() * WINDOW_COLORS.length)];
  for (let y = top + 9; y < HORIZON - 14; y += 9) {
    const occupancy = random() ** 2;
    for (let x = left + 5; x < left + width - 7; x += 7) {
      context.globalAlpha = random() < occupancy ? 0.45 + random() * 0.55 : 0.05;
      context.fillRect(x, y, 4.5, 4);
    }
  }
  context.globalAlpha = 1;
}

function drawBuildings(context, random, { maxHeight, color }) {
  for (let left = -10; left < LONG_EDGE;) {
    const width = 38 + random() * 52;
    const centrality = Math.exp(-(((left - 740) / 430) ** 2));
    const height = 36 + maxHeight * (0.22 + 0.78 * centrality) * (0.3 + 0.7 * random());
    const top = HORIZON - height;
    context.fillStyle = color;
    context.fillRect(left, top, width, height);
    if (height > 300) {
      context.fillRect(left + width / 4, top - 14, width / 2, 15);
      context.fillRect(left + width / 2 - 1, top - 60, 2, 60);
      drawGlow(context, { x: left + width / 2, y: top - 60, radius: 14 }, "#ff5040");
    }
    drawWindows(context, random, { left, top, width });
    left += width + random() * 14;
  }
}

export function drawSkyline(context, random) {
  fillBand(context, 0, HORIZON, ["#050c24", "#0e2250", "#293f7c", "#87588c", "#f08c62"]);
  drawStars(context, random, { bottom: 340, count: 160 });
  drawClouds(context, random, { top: 300, bottom: 500, count: 6, color: "#b0668c" });
  drawBuildings(context, random, { maxHeight: 460, color: "#1c2650" });
  fillBand(context, 300, HORIZON, ["#d0708000", "#d0708070"]);
  drawBuildings(context, random, { maxHeight: 270, color: "#0b1128" });
  fillBand(context, HORIZON - 10, HORIZON, ["#1a1420", "#04060e"]);
  for (let x = 30; x < LONG_EDGE; x += 72) {
    drawGlow(context, { x, y: HORIZON - 24, radius: 46 }, "#ffac4a");
    fillEllipse(context, { x, y: HORIZON - 24, radius: 5.5 }, "#fffdf2");
  }
  drawReflection(context, random, { horizon: HORIZON, rippleWidth: 26 });
  fillBand(context, HORIZON, 1000, ["#06102a40", "#030818d8"]);
}
