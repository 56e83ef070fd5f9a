import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  location: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
