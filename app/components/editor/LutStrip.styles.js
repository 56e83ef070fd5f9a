import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme";
import { CARD_MARGIN, FRAME_HEIGHT } from "./CardFrame.styles";

export default StyleSheet.create({
  strip: { flex: 1, flexDirection: "row" },
  list: { flex: 1 },
  content: { paddingLeft: spacing.lg - CARD_MARGIN },
  gridButton: {
    width: sizes.touchTarget + spacing.md,
    height: FRAME_HEIGHT,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
