import { View } from "react-native";
import { useStore } from "zustand";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useRuntime } from "../../hooks/useRuntime";
import Histogram from "../information/Histogram";
import styles from "./HistogramControl.styles";
import SquareButton from "./SquareButton";

export default function HistogramControl({ photo, values }) {
  const { editor, services } = useRuntime();
  const isShown = useStore(editor.store, (state) => state.isHistogramShown);
  // Remounting on return redraws the canvas, which iOS can clear in the background.
  const isForeground = useIsForeground();

  function toggleHistogram() {
    services.haptics.playToggle();
    editor.store.setState({ isHistogramShown: !isShown });
  }

  return (
    <View style={styles.row}>
      {isShown && isForeground && (
        <Histogram photo={photo} values={values} style={styles.histogram} />
      )}
      <SquareButton
        role="switch"
        aria-checked={isShown}
        icon="stats-chart"
        label="Histogram"
        isActive={isShown}
        onPress={toggleHistogram}
      />
    </View>
  );
}
