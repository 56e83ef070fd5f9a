import AppText from "./AppText";
import styles from "./TextButton.styles";
import Touchable from "./Touchable";

export default function TextButton({ label, color = "accent", style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <AppText variant="row" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
