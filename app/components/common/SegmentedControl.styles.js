import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  control: { flexDirection: "row", paddingHorizontal: 3 },
  outline: {
    position: "absolute",
    top: 3,
    right: 0,
    bottom: 3,
    left: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.square,
    backgroundColor: colors.overlayLight,
  },
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
  },
  stretchedTarget: { flex: 1 },
  segment: {
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail,
  },
  selected: { borderColor: colors.accentOutline, backgroundColor: colors.accentFill },
});
