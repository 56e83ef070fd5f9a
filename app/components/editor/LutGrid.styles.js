import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export default StyleSheet.create({
  panel: { position: "absolute", right: 0, bottom: 0, left: 0, backgroundColor: colors.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: 2,
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
});
