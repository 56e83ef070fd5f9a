import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  field: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  input: {
    height: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.card,
  },
  invalidInput: { borderColor: colors.danger },
});
