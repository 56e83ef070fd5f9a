import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.surfaceHighest,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  value: { fontWeight: "500" },
});
