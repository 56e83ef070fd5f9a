import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.lg },
  target: { flex: 1, height: sizes.touchTarget, justifyContent: "center" },
  tab: {
    height: sizes.squareButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingLeft: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.square,
  },
  activeTab: { borderColor: colors.accentOutline, backgroundColor: colors.accentFill },
  dot: { width: 5, height: 5, borderRadius: radii.round },
  editedDot: { backgroundColor: colors.accent },
});
