import { StyleSheet } from "react-native";
import { radii, spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  preset: { flex: 1 },
  thumbnail: {
    width: 56,
    height: 56,
    marginLeft: -spacing.sm,
    marginVertical: spacing.sm,
    borderRadius: radii.thumbnail,
  },
});
