import { View } from "react-native";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import styles from "./ChipButton.styles";

/** A small text button. Screen readers speak `label`. */
export default function ChipButton({ text, label = text, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={styles.chip}>
        <AppText variant="value">{text}</AppText>
      </View>
    </Touchable>
  );
}
