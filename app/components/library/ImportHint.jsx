import { View } from "react-native";
import AppText from "../common/AppText";
import IconTile from "../common/IconTile";
import styles from "./ImportHint.styles";

/** Fills the library while it holds only the starter. */
export default function ImportHint() {
  return (
    <View style={styles.hint}>
      <IconTile name="color-filter" isLarge />
      <AppText role="heading" variant="header" style={styles.title}>
        Bring your own looks
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        Import .cube files, a whole folder, or a pack’s zip file just as you downloaded it.
      </AppText>
    </View>
  );
}
