import { View } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import styles from "./LutLocation.styles";

/** The directory that a LUT came from. Renders nothing for an empty `text`. */
export default function LutLocation({ text }) {
  if (text === "") return null;
  return (
    <View style={styles.location}>
      <Icon name="folder" size={12} color="textTertiary" />
      <AppText
        variant="caption"
        color="textTertiary"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}
