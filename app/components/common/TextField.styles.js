import { StyleSheet } from "react-native";
import { colors, typography } from "../../theme";

export default StyleSheet.create({
  // No lineHeight, which moves the text of a one-line input off center on iOS.
  input: {
    paddingVertical: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
