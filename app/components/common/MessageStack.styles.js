import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  stack: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.sm,
    left: spacing.lg,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
