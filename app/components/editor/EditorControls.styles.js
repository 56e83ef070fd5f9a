import { StyleSheet } from "react-native";
import { CARD_HEIGHT } from "./CardFrame.styles";

export default StyleSheet.create({
  strip: { height: CARD_HEIGHT },
});
