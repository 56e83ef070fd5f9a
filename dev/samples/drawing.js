/** Returns a generator of numbers in [0, 1) that gives the same sequence for the same `seed`. */
export function createRandom(seed) {
  let state = seed * 7919;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

function addColorStops(gradient, colors) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function createVerticalGradient(context, top, bottom, colors) {
  return addColorStops(context.createLinearGradient(0, top, 0, bottom), colors);
}

export function createRadialGradient(context, { x, y, radius }, colors) {
  return addColorStops(context.createRadialGradient(x, y, 0, x, y, radius), colors);
}

/** Scenes are drawn in a space of LONG_EDGE by SHORT_EDGE units, whatever their pixel size. */
export const LONG_EDGE = 1500;
export const SHORT_EDGE = 1000;

export function fillBand(context, top, bottom, colors) {
  context.fillStyle = createVerticalGradient(context, top, bottom, colors);
  context.fillRect(0, top, LONG_EDGE, bottom - top);
}

export function fillEllipse(context, { x, y, radius, radiusY = radius }, fillStyle) {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.ellipse(x, y, radius, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillPolygon(context, points, fillStyle) {
  context.fillStyle = fillStyle;
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.fill();
}

/** Draws a soft ellipse of the six-digit hex `color`: a halo, a cloud or a patch of mist. */
export function drawGlow(context, { x, y, radius, radiusY = radius, opacity = 1 }, color) {
  const colors = ["ff", "a0", "50", "20", "08", "00"].map((alpha) => color + alpha);
  const circle = { x: 0, y: 0, radius };
  context.save();
  context.globalAlpha = opacity;
  context.transform(1, 0, 0, radiusY / radius, x, y);
  fillEllipse(context, circle, createRadialGradient(context, circle, colors));
  context.restore();
}

export function drawClouds(context, random, { top, bottom, count, color }) {
  for (let cloudIndex = 0; cloudIndex < count; cloudIndex++) {
    const centerX = random() * LONG_EDGE;
    const centerY = top + random() * (bottom - top);
    for (let index = 0; index < 14; index++) {
      const x = centerX + (random() - 0.5) * 380;
      const y = centerY + (random() - 0.5) * 36;
      const radius = 70 + random() * 170;
      drawGlow(context, { x, y, radius, radiusY: 6 + random() * 18, opacity: 0.3 }, color);
    }
  }
}

export function drawStars(context, random, { bottom, count }) {
  for (let index = 0; index < count; index++) {
    const star = {
      x: random() * LONG_EDGE,
      y: random() * bottom,
      radius: 0.5 + random() ** 5 * 1.6,
    };
    fillEllipse(context, star, `rgb(255 255 255 / ${1 - star.y / bottom})`);
  }
}

/** Returns the points of a fractal horizon around `y`, by midpoint displacement. */
export function createRidge(random, { y, amplitude, roughness }) {
  let heights = Array.from({ length: 6 }, () => y + (random() - 0.5) * amplitude);
  for (let level = 1; level <= 7; level++) {
    const range = amplitude * roughness ** (level - 1);
    heights = heights.flatMap((height, index, all) =>
      index === 0 ? [height] : [(all[index - 1] + height) / 2 + (random() - 0.5) * range, height],
    );
  }
  return heights.map((height, index) => [(index * LONG_EDGE) / (heights.length - 1), height]);
}

export function fillBelow(context, points, fillStyle) {
  fillPolygon(context, [...points, [LONG_EDGE, LONG_EDGE], [0, LONG_EDGE]], fillStyle);
}

export function drawPine(context, random, { x, y, height }, color) {
  const tierCount = 13;
  const createSide = (direction) =>
    Array.from({ length: tierCount * 2 }, (_, index) => {
      const depth = (Math.floor(index / 2) + 1) / tierCount;
      const reach = index % 2 === 0 ? 0.15 + random() * 0.09 : 0.07;
      return [x + direction * reach * depth * height, y - height * (1 - depth)];
    });
  fillPolygon(context, [[x, y - height], ...createSide(1), ...createSide(-1).reverse()], color);
}

/** Mirrors the canvas above `horizon` into the area below it, with ripples. */
export function drawReflection(context, random, { horizon, rippleWidth }) {
  const { width, height } = context.canvas;
  const scale = context.getTransform().a;
  const horizonRow = Math.round(horizon * scale);
  const source = context.canvas.transferToImageBitmap();
  const ripples = Array.from({ length: LONG_EDGE }, () => random() - 0.5);
  const margin = rippleWidth * scale;
  context.save();
  context.resetTransform();
  context.drawImage(source, 0, 0);
  for (let row = 0; row < height - horizonRow; row++) {
    const distance = row / (height - horizonRow);
    const shift = ripples[Math.floor(row / scale / 2)] * margin * (0.3 + distance);
    const destination = [shift - margin, horizonRow + row, width + 2 * margin, 1];
    context.drawImage(source, 0, horizonRow - row - 1, width, 1, ...destination);
  }
  context.restore();
  source.close();
}
