import { useState } from "react";
import { useRuntime } from "../useRuntime";

/** Whether the original shows. A toggle lasts until `settings` change: an edit or another photo. */
export function useComparison(settings) {
  const { haptics } = useRuntime().services;
  const [toggledSettings, setToggledSettings] = useState(null);
  const [isHeld, setIsHeld] = useState(false);
  if (toggledSettings !== null && toggledSettings !== settings) setToggledSettings(null);
  const isToggled = toggledSettings === settings;

  return {
    isOriginalShown: isToggled || isHeld,
    toggleOriginal() {
      haptics.playToggle();
      setToggledSettings(isToggled ? null : settings);
    },
    hideOriginal() {
      if (isToggled) setToggledSettings(null);
    },
    startHold() {
      haptics.playToggle();
      setIsHeld(true);
    },
    endHold: () => setIsHeld(false),
  };
}
