import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export const THUMB_TRAVEL = 24;

export default StyleSheet.create({
  track: {
    width: 52,
    height: 28,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: 10,
    backgroundColor: colors.surfaceHighest,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  thumb: { width: 20, height: 20, borderRadius: 7, backgroundColor: colors.textTertiary },
  thumbOn: { backgroundColor: colors.accent },
});
