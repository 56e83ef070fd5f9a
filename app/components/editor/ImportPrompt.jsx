import { View } from "react-native";
import AppText from "../common/AppText";
import TextButton from "../common/TextButton";
import styles from "./ImportPrompt.styles";

/** Fills the LUT grid while it holds only the starter. */
export default function ImportPrompt({ onPress }) {
  return (
    <View style={styles.card}>
      <AppText variant="notice" color="textSecondary" style={styles.text}>
        Bring in your own .cube files to see every look on this photo.
      </AppText>
      <TextButton label="Import LUTs" onPress={onPress} />
    </View>
  );
}
