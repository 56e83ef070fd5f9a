import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  warning: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
