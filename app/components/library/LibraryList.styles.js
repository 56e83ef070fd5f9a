import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
