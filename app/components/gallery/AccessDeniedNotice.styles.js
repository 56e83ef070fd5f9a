import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  card: { margin: sizes.tileGap / 2, marginBottom: spacing.md },
});
