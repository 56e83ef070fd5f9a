import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  missing: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.overlay,
  },
  selectedOutline: {
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.tile,
    borderCurve: "continuous",
  },
  checkMark: { position: "absolute", top: spacing.sm, right: spacing.sm },
  rawBadge: { position: "absolute", top: spacing.sm, left: spacing.sm },
  editedBadge: {
    position: "absolute",
    bottom: spacing.sm,
    left: spacing.sm,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.overlay,
  },
});
