import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
