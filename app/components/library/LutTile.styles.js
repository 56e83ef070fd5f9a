import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  thumbnail: { aspectRatio: 1, borderRadius: radii.card, borderCurve: "continuous" },
  badge: { position: "absolute", bottom: 6, left: 6 },
  favorite: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
  texts: { gap: 1, paddingTop: 6, paddingHorizontal: spacing.xs },
});
