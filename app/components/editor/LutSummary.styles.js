import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  summary: { gap: 2, marginBottom: spacing.xs },
});
