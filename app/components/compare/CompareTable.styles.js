import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  columns: { flexDirection: "row", paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  names: { alignItems: "flex-end", paddingTop: spacing.sm, paddingBottom: spacing.xs },
  name: { flex: 1, paddingHorizontal: spacing.xs, textAlign: "center" },
  column: {
    flex: 1,
    gap: spacing.xs,
    padding: 2,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail + spacing.xs,
  },
  appliedColumn: { borderColor: colors.accent },
  cell: { aspectRatio: 1, borderRadius: radii.thumbnail },
  wideCell: { aspectRatio: 1.25 },
  checkMark: { position: "absolute", top: 6, right: 6 },
});
