import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  previewBox: { flex: 1, marginTop: spacing.xs, overflow: "hidden" },
  // Clear of the buttons that change photo.
  messages: { bottom: sizes.touchTarget + spacing.xs },
});
