import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
