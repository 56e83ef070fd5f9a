import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  stack: {
    position: "absolute",
    // A fading message keeps its offset from the top, so the top must not move when it is removed.
    top: 0,
    right: spacing.lg,
    bottom: spacing.sm,
    left: spacing.lg,
    justifyContent: "flex-end",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
