import { useRuntime } from "../../hooks/useRuntime";
import { setLutsAdapted } from "../../operations/luts/lutCommands";
import { isAdapted } from "../../utils/lut/adaptation";
import AppText from "../common/AppText";
import Toggle from "../common/Toggle";
import Touchable from "../common/Touchable";
import styles from "./AdaptSwitch.styles";

export default function AdaptSwitch({ lut }) {
  const runtime = useRuntime();
  const isOn = isAdapted(lut);

  function handlePress() {
    runtime.services.haptics.playToggle();
    setLutsAdapted(runtime, [lut], !isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label="Adapt for photos"
      onPress={handlePress}
      style={styles.switch}
    >
      <Toggle isOn={isOn} />
      <AppText variant="caption" color="textSecondary">
        Adapt
      </AppText>
    </Touchable>
  );
}
