import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export default StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  activeTarget: { opacity: 1 },
  square: {
    width: sizes.squareButton,
    height: sizes.squareButton,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: radii.square,
    backgroundColor: colors.overlay,
    pointerEvents: "none",
  },
  activeSquare: { borderColor: colors.accent, backgroundColor: colors.accent },
});
