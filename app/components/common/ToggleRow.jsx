import { useRuntime } from "../../hooks/useRuntime";
import Row from "./Row";
import Toggle from "./Toggle";

export default function ToggleRow({ isOn, onChange, ...rowProps }) {
  const { haptics } = useRuntime().services;

  function handlePress() {
    haptics.playToggle();
    onChange(!isOn);
  }

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      onPress={handlePress}
      {...rowProps}
    >
      <Toggle isOn={isOn} />
    </Row>
  );
}
