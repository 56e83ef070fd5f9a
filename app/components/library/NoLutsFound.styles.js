import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    maxHeight: 280,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  title: { marginTop: spacing.sm },
  message: { textAlign: "center" },
});
