import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  ruler: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  tick: { width: 1, height: 8, backgroundColor: colors.textTertiary, opacity: 0.6 },
  neutralTick: { width: 1, height: 16, backgroundColor: colors.textSecondary },
  fill: { position: "absolute", height: 2, backgroundColor: colors.accent },
  thumb: {
    position: "absolute",
    width: 4,
    height: 24,
    marginLeft: -2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  disabledThumb: { backgroundColor: colors.borderStrong },
});
