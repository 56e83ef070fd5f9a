import { View } from "react-native";
import AppText from "../common/AppText";
import styles from "./CompareButton.styles";
import SquareButton from "./SquareButton";

const HOLD_DELAY = 250;

/** A tap toggles the original, and a hold shows it until release. */
export default function CompareButton({ comparison }) {
  const { isOriginalShown, toggleOriginal, startHold, endHold } = comparison;
  return (
    <View style={styles.row}>
      <SquareButton
        role="switch"
        aria-checked={isOriginalShown}
        icon="contrast"
        label="Show original"
        isActive={isOriginalShown}
        delayLongPress={HOLD_DELAY}
        onPress={toggleOriginal}
        onLongPress={startHold}
        onPressOut={endHold}
      />
      {isOriginalShown && (
        <View style={styles.label}>
          <AppText variant="value" color="accent">
            Original
          </AppText>
        </View>
      )}
    </View>
  );
}
