import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  content: { gap: 6, paddingRight: spacing.lg },
});
