import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    height: sizes.touchTarget + spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1, flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flexShrink: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
