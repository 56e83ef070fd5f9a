import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  target: { minWidth: sizes.touchTarget, height: sizes.touchTarget, justifyContent: "center" },
  chip: {
    height: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.square,
    borderCurve: "continuous",
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentOutline, backgroundColor: colors.accentFill },
  label: { maxWidth: 180 },
});
