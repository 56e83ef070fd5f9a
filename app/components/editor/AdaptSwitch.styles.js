import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  switch: { alignItems: "center", gap: spacing.xs, marginLeft: spacing.sm },
});
