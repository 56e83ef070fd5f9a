import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { motion } from "../../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import styles from "./Message.styles";
import TextButton from "./TextButton";

const ENTERING = FadeIn.duration(motion.fadeDuration);
const EXITING = FadeOut.duration(motion.fadeDuration);

export default function Message({ message: { id, text, action }, isAlert = false, onDismiss }) {
  useAnnouncement(text);

  function handleAction() {
    onDismiss(id);
    return action.onPress();
  }

  return (
    <Animated.View
      role={isAlert ? "alert" : "status"}
      entering={ENTERING}
      exiting={EXITING}
      style={[styles.message, isAlert ? styles.alert : styles.confirmation]}
    >
      <Icon
        name={isAlert ? "alert-circle" : "checkmark-circle"}
        isFilled
        size={18}
        color="accent"
        style={styles.icon}
      />
      <AppText variant="notice" style={[styles.text, isAlert && styles.alertText]}>
        {text}
      </AppText>
      {action && <TextButton label={action.label} onPress={handleAction} />}
      {isAlert && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="textSecondary"
          onPress={() => onDismiss(id)}
        />
      )}
    </Animated.View>
  );
}
