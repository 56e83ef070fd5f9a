import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  thumbnail: { width: 80, aspectRatio: sizes.tileAspectRatio, borderRadius: radii.thumbnail },
  details: { flex: 1, gap: spacing.md },
  countRow: { flexDirection: "row", alignItems: "center" },
  count: { flex: 1, fontVariant: ["tabular-nums"] },
});
