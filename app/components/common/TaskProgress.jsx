import { View } from "react-native";
import AppText from "./AppText";
import ProgressBar from "./ProgressBar";
import Spinner from "./Spinner";
import styles from "./TaskProgress.styles";
import TextButton from "./TextButton";

/** Replaces a Button while its task runs. Without `totalCount` the progress is indeterminate. */
export default function TaskProgress({ label, doneCount, totalCount = 0, onCancel }) {
  return (
    <View style={styles.card}>
      {totalCount === 0 && <Spinner label={label} />}
      <View style={styles.status}>
        <AppText variant="value" numberOfLines={1}>
          {label}
        </AppText>
        {totalCount > 0 && (
          <ProgressBar label={label} doneCount={doneCount} totalCount={totalCount} />
        )}
      </View>
      {onCancel && <TextButton label="Cancel" onPress={onCancel} />}
    </View>
  );
}
