import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  hint: { alignItems: "center", gap: spacing.sm, paddingTop: "22%" },
  title: { marginTop: spacing.md, textAlign: "center" },
  message: { maxWidth: 300, textAlign: "center" },
});
