import { Pressable } from "react-native";
import { useSinglePress } from "../../hooks/useSinglePress";
import styles from "./Touchable.styles";

/** The base of every control: shows its pressed and disabled states, and runs a double tap once. */
export default function Touchable({ onPress, isDisabled = false, style, ...pressableProps }) {
  const handlePress = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...pressableProps}
    />
  );
}
