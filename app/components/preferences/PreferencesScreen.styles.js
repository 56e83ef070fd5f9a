import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.xl, padding: spacing.lg },
  version: { textAlign: "center" },
});
