import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  topControls: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    left: spacing.xs,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  zoomBadge: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    pointerEvents: "none",
  },
});
