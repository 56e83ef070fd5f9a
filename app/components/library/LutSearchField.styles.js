import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  // Shorter than the input, which keeps the full height of a touch target.
  background: {
    position: "absolute",
    top: 3,
    right: 0,
    bottom: 3,
    left: 0,
    borderRadius: radii.square,
    borderCurve: "continuous",
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minWidth: 0, height: sizes.touchTarget, zIndex: 1 },
});
