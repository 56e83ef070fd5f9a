import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  // It fills the panel above the slider, which therefore stays in place whatever the LUT.
  summary: { flex: 1, flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, justifyContent: "center", gap: 2 },
  facts: { flexWrap: "nowrap" },
  favorite: { marginRight: -spacing.sm },
});
