import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, pointerEvents: "box-none" },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
});
