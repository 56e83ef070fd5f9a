import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  handle: {
    position: "absolute",
    top: spacing.sm,
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  title: { flex: 1 },
  closeButton: {
    alignSelf: "flex-start",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  closeCircle: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.surfaceHighest,
  },
});
