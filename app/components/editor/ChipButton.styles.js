import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: "center" },
  chip: {
    height: 30,
    justifyContent: "center",
    minWidth: 58,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
});
