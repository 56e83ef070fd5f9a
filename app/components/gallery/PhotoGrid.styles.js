import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export const COLUMN_COUNT = 3;

export default StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - sizes.tileGap / 2, paddingVertical: spacing.xs },
  tile: {
    margin: sizes.tileGap / 2,
    aspectRatio: sizes.tileAspectRatio,
    borderRadius: radii.tile,
    borderCurve: "continuous",
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  placeholderGrid: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    overflow: "hidden",
  },
  placeholderCell: { width: `${99.99 / COLUMN_COUNT}%` },
});
