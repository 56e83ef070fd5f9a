import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  previewBox: { flex: 1, marginTop: spacing.xs, overflow: "hidden" },
});
