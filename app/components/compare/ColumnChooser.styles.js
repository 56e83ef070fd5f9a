import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";
import { CARD_HEIGHT } from "../editor/CardFrame.styles";

export default StyleSheet.create({
  chooser: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  strip: { height: CARD_HEIGHT },
  stripContent: { paddingHorizontal: spacing.md },
  card: { paddingRight: spacing.xs },
  emptyText: { margin: "auto" },
});
