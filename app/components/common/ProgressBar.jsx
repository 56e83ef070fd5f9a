import { View } from "react-native";
import styles from "./ProgressBar.styles";

export default function ProgressBar({ label, doneCount, totalCount }) {
  const percent = totalCount === 0 ? 0 : (100 * doneCount) / totalCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
