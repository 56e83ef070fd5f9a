import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: { flexDirection: "row", gap: 0, paddingHorizontal: spacing.sm },
  action: {
    flexGrow: 1,
    minWidth: 60,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
