import { View } from "react-native";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./SquareButton.styles";

/** A compact icon button that stays legible over any photo. It is amber while `isActive`. */
export default function SquareButton({ icon, label, isActive = false, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, isActive && styles.activeTarget]}
      {...touchableProps}
    >
      <View style={[styles.square, isActive && styles.activeSquare]}>
        <Icon name={icon} size={19} isFilled={isActive} color={isActive ? "onAccent" : "text"} />
      </View>
    </Touchable>
  );
}
