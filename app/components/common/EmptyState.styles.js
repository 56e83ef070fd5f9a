import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.xl,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  text: { textAlign: "center" },
  actions: { minWidth: 220, gap: spacing.sm },
});
