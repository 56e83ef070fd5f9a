import { NavigationContext } from "@react-navigation/native";
import { use, useRef } from "react";
import { Dimensions } from "react-native";

/** Returns a ref for a view, and a function that tells whether that view is on screen now. */
export function useVisibilityCheck() {
  // Undefined in a sheet that is rendered outside the navigator.
  const navigation = use(NavigationContext);
  const viewRef = useRef(null);

  function isVisible() {
    const rect = viewRef.current?.getBoundingClientRect?.();
    if (!rect || navigation?.isFocused() === false) return false;
    const { width, height } = Dimensions.get("window");
    return rect.right > 0 && rect.bottom > 0 && rect.left < width && rect.top < height;
  }

  return { viewRef, isVisible };
}
