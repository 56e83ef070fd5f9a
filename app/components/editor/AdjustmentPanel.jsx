import { View } from "react-native";
import { sliderTickColors } from "../../theme";
import { getGroupAdjustments } from "../../utils/edit/adjustments";
import SliderRow from "../common/SliderRow";
import styles from "./AdjustmentPanel.styles";
import LutSummary from "./LutSummary";

export default function AdjustmentPanel({ groupKey, settings, onDrag, onCommit }) {
  const isLook = groupKey === "look";
  return (
    // The key ends a drag when the photo changes, so it cannot commit to the next photo.
    <View key={settings.id} style={styles.panel}>
      {isLook && <LutSummary lutId={settings.lutId} />}
      {getGroupAdjustments(groupKey).map((adjustment) => (
        <SliderRow
          key={adjustment.key}
          label={adjustment.label}
          range={adjustment}
          value={settings[adjustment.key]}
          tickColors={sliderTickColors[adjustment.key]}
          isDisabled={isLook && settings.lutId === null}
          onDrag={(value) => onDrag({ [adjustment.key]: value })}
          onCommit={(value) => onCommit({ [adjustment.key]: value })}
        />
      ))}
    </View>
  );
}
