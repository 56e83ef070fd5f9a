import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  neutral: { backgroundColor: colors.divider },
  accent: { backgroundColor: colors.accentFill },
  overlay: { backgroundColor: colors.overlay },
});
