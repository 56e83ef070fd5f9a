import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

const PICTURE_HEIGHT = 58;

/** Around the picture. The outline of the selected card is drawn in it. */
export const CARD_MARGIN = spacing.xs;
export const CARD_WIDTH = sizes.lutCard + 2 * CARD_MARGIN;
export const FRAME_HEIGHT = PICTURE_HEIGHT + 2 * CARD_MARGIN;
export const CARD_HEIGHT = FRAME_HEIGHT + 22;

export default StyleSheet.create({
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, alignSelf: "center" },
  picture: {
    height: PICTURE_HEIGHT,
    margin: CARD_MARGIN,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  outline: {
    position: "absolute",
    width: CARD_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: "flex-end",
    padding: 5,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.thumbnail + CARD_MARGIN,
  },
  check: {
    width: 17,
    height: 17,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  name: { marginTop: 2, marginHorizontal: 3, letterSpacing: -0.25, textAlign: "center" },
});
