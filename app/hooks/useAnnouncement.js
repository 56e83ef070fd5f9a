import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has screen readers speak `text` on mount and whenever it changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
