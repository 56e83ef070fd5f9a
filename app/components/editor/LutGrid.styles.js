import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export const GRID_PADDING = spacing.sm;

export default StyleSheet.create({
  panel: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: 2,
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  list: { flex: 1, paddingHorizontal: GRID_PADDING },
  cell: { paddingBottom: spacing.xs },
});
