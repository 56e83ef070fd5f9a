import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export const PLOT_SIZE = { width: 128, height: 46 };

export default StyleSheet.create({
  panel: {
    gap: 2,
    paddingHorizontal: 6,
    paddingTop: 3,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    borderRadius: radii.square,
    backgroundColor: colors.overlay,
    pointerEvents: "none",
  },
  marks: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
