import { StyleSheet } from "react-native";

export default StyleSheet.create({
  illustration: { flexGrow: 1, width: "100%", minHeight: 160, maxHeight: 290 },
});
