import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  row: {
    position: "absolute",
    right: spacing.xs,
    bottom: 0,
    left: spacing.xs,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 7 },
  circle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
