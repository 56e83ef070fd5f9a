import { StyleSheet } from "react-native";

export default StyleSheet.create({
  previewBox: { flex: 1, overflow: "hidden" },
});
