import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const GRID_PADDING = spacing.sm;

export default StyleSheet.create({
  list: { flex: 1, marginTop: spacing.xs, paddingHorizontal: GRID_PADDING },
  cell: { paddingBottom: spacing.xs },
});
