import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
