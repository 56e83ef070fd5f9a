import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    height: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderCurve: "continuous",
    backgroundColor: colors.surfaceRaised,
  },
  status: { flex: 1, gap: 6 },
});
