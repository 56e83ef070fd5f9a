import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget * 2, flexDirection: "row", alignItems: "center" },
  trailing: { justifyContent: "flex-end" },
  titles: { flex: 1 },
  title: { textAlign: "center" },
});
