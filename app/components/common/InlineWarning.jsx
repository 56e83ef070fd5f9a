import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./InlineWarning.styles";

/** A warning inside a sheet, with an optional action as `children`. */
export default function InlineWarning({ text, children }) {
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.warning}>
      <Icon name="alert-circle" isFilled size={18} color="accent" />
      <AppText variant="notice" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}
