import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    pointerEvents: "box-none",
  },
  content: { alignItems: "center", gap: spacing.xs, pointerEvents: "none" },
  text: { textAlign: "center" },
});
