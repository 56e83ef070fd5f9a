import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  row: { height: sizes.row, paddingHorizontal: spacing.lg },
});
