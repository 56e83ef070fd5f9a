import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.divider, overflow: "hidden" },
  fill: { minWidth: 4, height: 4, borderRadius: radii.round, backgroundColor: colors.accent },
});
