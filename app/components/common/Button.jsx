import AppText from "./AppText";
import styles from "./Button.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  disabled: "textTertiary",
};

/** `variant` is "primary" (one per screen), "secondary" or "danger". */
export default function Button({ label, icon, variant = "primary", isDisabled, onPress }) {
  const appearance = isDisabled ? "disabled" : variant;
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[appearance]]}
    >
      {icon && <Icon name={icon} size={20} color={LABEL_COLORS[appearance]} />}
      <AppText variant="row" color={LABEL_COLORS[appearance]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
