import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: {
    height: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  logo: { width: 30, height: 30, marginRight: spacing.sm },
  titles: { flex: 1 },
});
