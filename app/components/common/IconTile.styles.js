import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export default StyleSheet.create({
  tile: {
    width: sizes.squareButton,
    height: sizes.squareButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.square,
    borderCurve: "continuous",
  },
  large: { width: 72, height: 72, borderRadius: radii.tile },
  accent: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
});
