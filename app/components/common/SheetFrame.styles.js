import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  overlay: { position: "absolute", inset: 0, justifyContent: "flex-end", overflow: "hidden" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  backdropButton: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: "continuous",
    backgroundColor: colors.surface,
  },
});
