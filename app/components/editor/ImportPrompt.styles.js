import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    margin: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { textAlign: "center" },
});
