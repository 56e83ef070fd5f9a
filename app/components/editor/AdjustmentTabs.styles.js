import { StyleSheet } from "react-native";
import { sizes } from "../../theme";

// Three sliders and the tab bar.
const ROW_COUNT = 4;

export default StyleSheet.create({
  tabs: { height: ROW_COUNT * sizes.touchTarget },
});
