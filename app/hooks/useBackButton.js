import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "./useRuntime";

/** Handles Android's back button while `isEnabled`. The handler enabled last takes the press. */
export function useBackButton(onBack, isEnabled = true) {
  const { system } = useRuntime().services;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return system.subscribeToBackButton(() => {
      handleBack();
      return true;
    });
  }, [isEnabled, system]);
}
