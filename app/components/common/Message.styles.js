import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  message: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.surfaceHighest,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
  },
  alert: { borderColor: colors.accentOutline },
  confirmation: { alignSelf: "center", maxWidth: "100%", paddingRight: spacing.sm },
  icon: { marginRight: spacing.sm },
  text: { flexShrink: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  alertText: { flexGrow: 1 },
});
