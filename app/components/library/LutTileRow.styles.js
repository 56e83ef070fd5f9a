import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: sizes.tileGap, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
