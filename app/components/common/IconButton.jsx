import Icon from "./Icon";
import styles from "./IconButton.styles";
import Touchable from "./Touchable";

/** `label` is read by screen readers. Pass `isActive` only for a button that has an on state. */
export default function IconButton({
  icon,
  label,
  isActive,
  color = "text",
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} isFilled={isActive} color={isActive ? "accent" : color} />
    </Touchable>
  );
}
