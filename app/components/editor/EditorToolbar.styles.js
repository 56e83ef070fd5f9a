import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    paddingTop: 2,
    paddingRight: spacing.lg,
    paddingLeft: spacing.sm,
  },
  chips: { flex: 1, flexDirection: "row", justifyContent: "flex-end", gap: 6 },
});
