import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.xs,
    pointerEvents: "box-none",
  },
  histogram: { marginTop: (sizes.touchTarget - sizes.squareButton) / 2 },
});
