import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  topControls: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.md,
    left: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  zoomBadge: { pointerEvents: "none" },
});
