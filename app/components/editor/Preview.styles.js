import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  topControls: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.md,
    left: spacing.md,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  zoomBadge: { position: "absolute", right: spacing.lg, bottom: spacing.sm, pointerEvents: "none" },
});
