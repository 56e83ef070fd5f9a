import { View } from "react-native";
import styles from "./PhotoStepper.styles";
import SquareButton from "./SquareButton";

/** Changes photo without a swipe. */
export default function PhotoStepper({ index, photoCount, onSelectIndex }) {
  return (
    <View style={styles.row}>
      <SquareButton
        icon="chevron-back"
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <SquareButton
        icon="chevron-forward"
        label="Next photo"
        isDisabled={index === photoCount - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
    </View>
  );
}
