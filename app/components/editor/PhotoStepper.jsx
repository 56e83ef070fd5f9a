import { View } from "react-native";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./PhotoStepper.styles";

const STEPS = [
  { offset: -1, icon: "chevron-back", label: "Previous photo" },
  { offset: 1, icon: "chevron-forward", label: "Next photo" },
];

/** Changes photo without a swipe, from the preview's lower corners, which most photos leave free. */
export default function PhotoStepper({ index, photoCount, onSelectIndex }) {
  return (
    <View style={styles.row}>
      {STEPS.map(({ offset, icon, label }) => (
        <Touchable
          key={offset}
          aria-label={label}
          isDisabled={index + offset < 0 || index + offset >= photoCount}
          onPress={() => onSelectIndex(index + offset)}
          style={styles.target}
        >
          <View style={styles.circle}>
            <Icon name={icon} size={18} color="textSecondary" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
