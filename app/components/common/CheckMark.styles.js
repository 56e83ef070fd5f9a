import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
    borderRadius: radii.round,
  },
  overPhoto: { borderColor: colors.text, backgroundColor: colors.overlayLight },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
