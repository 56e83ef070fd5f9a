export const colors = {
  background: "#000000",
  surface: "#111111",
  surfaceRaised: "#1c1c1c",
  surfaceHighest: "#232323",
  border: "#252525",
  borderStrong: "#444444",
  // Translucent, so that a card is one step lighter than a screen and than a sheet.
  card: "rgba(255, 255, 255, 0.055)",
  divider: "rgba(255, 255, 255, 0.08)",
  transparent: "transparent",
  backdrop: "rgba(0, 0, 0, 0.66)",
  overlay: "rgba(8, 8, 8, 0.72)",
  overlayLight: "rgba(0, 0, 0, 0.28)",
  overlayBorder: "rgba(255, 255, 255, 0.18)",

  accent: "#ffaa00",
  accentFill: "rgba(255, 170, 0, 0.12)",
  accentOutline: "rgba(255, 170, 0, 0.48)",
  onAccent: "#171000",

  text: "#f5f5f5",
  textSecondary: "#a7a7a7",
  textTertiary: "#8c8c8c",
  danger: "#ff6868",
  dangerFill: "rgba(255, 104, 104, 0.12)",
};

/** Tick colors below and above neutral, by adjustment key. */
export const sliderTickColors = {
  temperature: ["#5aa9ff", "#ffc24d"],
  tint: ["#5fd685", "#f078e0"],
};

/** Red, green and blue. They are added where they overlap, and all three give a light gray. */
export const histogramColors = ["#c81410", "#08a420", "#0820a8"];

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: "700", letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: "600", letterSpacing: -0.8 },
  header: { fontSize: 18, lineHeight: 22, fontWeight: "700", letterSpacing: -0.3 },
  row: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  notice: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  value: { fontSize: 13, lineHeight: 18, fontWeight: "600", fontVariant: ["tabular-nums"] },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
};

/** Largest system text scale for text in fixed-height controls, and for text that wraps. */
export const maxFontScales = { control: 1.3, paragraph: 1.6 };

export const radii = {
  thumbnail: 8,
  square: 11,
  card: 14,
  button: 16,
  tile: 19,
  sheet: 32,
  round: 999,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const sizes = {
  header: 52,
  row: 58,
  button: 54,
  touchTarget: 44,
  squareButton: 38,
  lutCard: 72,
  tileGap: 7,
  tileAspectRatio: 0.76,
};

export const opacities = { pressed: 0.6, disabled: 0.38 };

export const motion = {
  fadeDuration: 180,
  enterDuration: 260,
  sheetSpring: { damping: 24, stiffness: 230, mass: 1, overshootClamping: true },
};
