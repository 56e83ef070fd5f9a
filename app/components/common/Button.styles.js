import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderCurve: "continuous",
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceHighest },
  danger: { backgroundColor: colors.dangerFill },
  disabled: { backgroundColor: colors.surfaceHighest, opacity: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
