import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  labels: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  sourceName: { flex: 1, textAlign: "right" },
  strip: { height: 104, marginHorizontal: -spacing.lg },
  stripContent: { paddingHorizontal: spacing.lg },
  card: {
    width: 81,
    height: 104,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail + 4,
  },
  selectedCard: { borderColor: colors.accent },
  thumbnail: { flex: 1, borderRadius: radii.thumbnail },
  presetName: { position: "absolute", right: 5, bottom: 5, left: 5, paddingHorizontal: spacing.xs },
  checkMark: { position: "absolute", top: 6, right: 6 },
});
