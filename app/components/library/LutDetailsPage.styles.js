import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  thumbnail: { borderRadius: radii.card, borderCurve: "continuous", backgroundColor: colors.card },
  favorite: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.square,
    backgroundColor: colors.overlay,
  },
});
