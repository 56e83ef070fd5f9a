import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  note: { minHeight: sizes.touchTarget, paddingTop: spacing.md, textAlign: "center" },
});
