import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  privacy: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingTop: spacing.xs,
  },
});
