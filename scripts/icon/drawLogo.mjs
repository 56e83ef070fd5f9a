// The logo is a print whose light comes from inside the picture: a low sun over water, under a sky
// exposed in steps like a darkroom test strip. Coordinates are relative to the print's center, on
// a canvas of LOGO_CANVAS_SIZE.

export const LOGO_CANVAS_SIZE = 1024;

const PAPER = [-262, -322, 262, 322];
const PAPER_RADIUS = 20;
const PICTURE = [-228, -288, 228, 288];
/** Ends under the border, which hides the fringe of the overlapping anti-aliased edges. */
const PICTURE_BLEED = [-240, -300, 240, 300];
const PICTURE_RADIUS = 3;
const HORIZON_Y = 84;
const SUN_RADIUS = 104;
const SKY_STEP = 72;
const REFLECTION_HEIGHT = 20;
const REFLECTION_PITCH = 42;
const REFLECTION_HALF_WIDTHS = [128, 92, 56, 22];

/** `sky` runs from the sun outwards, and `reflections` from the horizon downwards. */
const COLORS = {
  paper: "#fff4de",
  sun: "#fffaf0",
  sky: ["#ffc94d", "#ffaa00", "#ee7d00", "#b84a06", "#6e2508"],
  water: "#120803",
  reflections: ["#ffe3a0", "#ffaa00", "#ee7d00", "#b84a06"],
};

function createPainter(CanvasKit, canvas) {
  function withPaint({ color = COLORS.paper, blurSigma, isErasing }, draw) {
    const paint = new CanvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(CanvasKit.parseColorString(color));
    if (isErasing) paint.setBlendMode(CanvasKit.BlendMode.Clear);
    if (blurSigma) {
      paint.setMaskFilter(
        CanvasKit.MaskFilter.MakeBlur(CanvasKit.BlurStyle.Normal, blurSigma, true),
      );
    }
    draw(paint);
    paint.delete();
  }

  const toRoundedRect = (bounds, radius) => CanvasKit.RRectXY(bounds, radius, radius);

  return {
    fillRect(bounds, radius, style) {
      withPaint(style, (paint) => canvas.drawRRect(toRoundedRect(bounds, radius), paint));
    },
    fillSemicircle(radius, style) {
      const bounds = [-radius, HORIZON_Y - radius, radius, HORIZON_Y + radius];
      withPaint(style, (paint) => canvas.drawArc(bounds, 180, 180, true, paint));
    },
    fillBorder() {
      const outer = toRoundedRect(PAPER, PAPER_RADIUS);
      const inner = toRoundedRect(PICTURE, PICTURE_RADIUS);
      withPaint({}, (paint) => canvas.drawDRRect(outer, inner, paint));
    },
  };
}

function drawReflections(painter, colors) {
  REFLECTION_HALF_WIDTHS.forEach((halfWidth, index) => {
    const bottom = HORIZON_Y + REFLECTION_PITCH * (index + 1);
    const bounds = [-halfWidth, bottom - REFLECTION_HEIGHT, halfWidth, bottom];
    painter.fillRect(bounds, REFLECTION_HEIGHT / 2, { color: colors?.[index] });
  });
}

/** `halo` is an optional `{ color, blurSigma }` around the paper. */
export function drawColorLogo(CanvasKit, canvas, halo) {
  const painter = createPainter(CanvasKit, canvas);
  if (halo) painter.fillRect(PAPER, PAPER_RADIUS, halo);
  canvas.save();
  canvas.clipRect(PICTURE_BLEED, CanvasKit.ClipOp.Intersect, false);
  for (let index = COLORS.sky.length - 1; index >= 0; index--) {
    painter.fillSemicircle(SUN_RADIUS + SKY_STEP * (index + 1), { color: COLORS.sky[index] });
  }
  painter.fillSemicircle(SUN_RADIUS, { color: COLORS.sun });
  const [left, , right, bottom] = PAPER;
  // The overlap keeps the background from showing through the anti-aliased horizon.
  painter.fillRect([left, HORIZON_Y - 3, right, bottom], 0, { color: COLORS.water });
  drawReflections(painter, COLORS.reflections);
  canvas.restore();
  painter.fillBorder();
}

/** The logo as a silhouette, for launchers that use only the alpha channel. */
export function drawMonochromeLogo(CanvasKit, canvas) {
  const painter = createPainter(CanvasKit, canvas);
  painter.fillBorder();
  painter.fillSemicircle(SUN_RADIUS + SKY_STEP, {});
  painter.fillSemicircle(SUN_RADIUS + SKY_STEP / 2 + 6, { isErasing: true });
  painter.fillSemicircle(SUN_RADIUS, {});
  const halfWidth = SUN_RADIUS + SKY_STEP + 3;
  painter.fillRect([-halfWidth, HORIZON_Y - 3, halfWidth, HORIZON_Y + 3], 0, { isErasing: true });
  drawReflections(painter);
}
