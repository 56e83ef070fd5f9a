import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  group: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
