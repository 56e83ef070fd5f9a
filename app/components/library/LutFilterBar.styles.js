import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: { height: sizes.touchTarget, flexDirection: "row", gap: 6, paddingLeft: spacing.lg },
});
