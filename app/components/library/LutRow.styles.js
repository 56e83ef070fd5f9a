import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderCurve: "continuous",
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  thumbnail: { width: 84, height: 64, borderRadius: radii.thumbnail },
  texts: { flex: 1, gap: 2 },
  chevron: { marginRight: spacing.sm },
});
