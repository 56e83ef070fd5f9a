import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  // A ScrollView grows by default, and Yoga would stretch the sheet to the top of the screen for it.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
