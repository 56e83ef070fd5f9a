import {
  drawClouds,
  drawGlow,
  drawReflection,
  drawStars,
  fillBand,
  fillEllipse,
  LONG_EDGE,
  SHORT_EDGE,
} from "../drawing";

const HORIZON = 960;
const SUN = { x: 620, y: 900 };
const BOAT_PATH =
  "M-62 0h128l-18 15h-98zM0 0v-190h3v190zM-3-182q-22 100-56 170h56zM6-164q44 76 56 156l-56-6z";

function drawWaves(context, random) {
  for (let index = 0; index < 2600; index++) {
    const depth = random() ** 2;
    const y = HORIZON + 2 + depth * (LONG_EDGE - HORIZON);
    const size = { radius: 6 + random() * (12 + depth * 70), radiusY: 0.5 + depth * 2.2 };
    fillEllipse(context, { x: random() * SHORT_EDGE, y, ...size }, "#10204430");
    if (index % 4 === 0) {
      const x = SUN.x + (random() - random()) * (46 + depth * 170);
      const glint = { x, y, radius: size.radius / 2, radiusY: size.radiusY * 0.8 };
      fillEllipse(
        context,
        glint,
        `rgb(255 ${235 - depth * 70} ${180 - depth * 70} / ${1 - depth})`,
      );
    }
  }
}

export function drawSeascape(context, random) {
  const skyColors = ["#101c48", "#27397a", "#5b549c", "#b16ea0", "#f4908a", "#ffb060"];
  fillBand(context, 0, HORIZON, skyColors);
  drawStars(context, random, { bottom: 330, count: 110 });
  drawGlow(context, { ...SUN, radius: 640, radiusY: 380 }, "#ffcf78");
  fillEllipse(context, { ...SUN, radius: 40 }, "#fffbe8");
  drawGlow(context, { ...SUN, radius: 140 }, "#fff6d0");
  drawClouds(context, random, { top: 520, bottom: 720, count: 7, color: "#ffb59a" });
  drawClouds(context, random, { top: 700, bottom: 830, count: 4, color: "#9c5c88" });
  drawReflection(context, random, { horizon: HORIZON, rippleWidth: 90 });
  fillBand(context, HORIZON, LONG_EDGE, ["#2a356c80", "#0a1c40e0"]);
  drawWaves(context, random);

  drawGlow(context, { x: 300, y: 1030, radius: 110, radiusY: 26 }, "#141430");
  context.translate(300, 1006);
  context.fillStyle = "#1d1733";
  context.fill(new Path2D(BOAT_PATH));
}
