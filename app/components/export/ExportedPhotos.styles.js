import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

const FAN_OFFSET = 76;

export default StyleSheet.create({
  prints: { height: 156, alignItems: "center", justifyContent: "center" },
  twoPrints: { marginRight: FAN_OFFSET },
  print: {
    position: "absolute",
    width: 112,
    aspectRatio: sizes.tileAspectRatio,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.text,
    boxShadow: `0 0 16px ${colors.backdrop}`,
  },
  frontPrint: { zIndex: 1 },
  rightPrint: { transform: [{ translateX: FAN_OFFSET }, { rotate: "9deg" }, { scale: 0.84 }] },
  leftPrint: { transform: [{ translateX: -FAN_OFFSET }, { rotate: "-9deg" }, { scale: 0.84 }] },
  thumbnail: { flex: 1, borderRadius: radii.thumbnail - spacing.xs },
  checkMark: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
