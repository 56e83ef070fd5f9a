import { View } from "react-native";
import styles from "./CheckMark.styles";
import Icon from "./Icon";

/** Draws a round check. The pressable that contains it carries the role and the state. */
export default function CheckMark({ isChecked, isOverPhoto = false, style }) {
  return (
    <View
      style={[styles.circle, isOverPhoto && styles.overPhoto, isChecked && styles.checked, style]}
    >
      {isChecked && <Icon name="checkmark-sharp" isFilled size={15} color="onAccent" />}
    </View>
  );
}
