import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsSheetOpen } from "../../hooks/useIsSheetOpen";
import styles from "./Screen.styles";

/**
 * A screen's content, clear of the status bar and hidden from screen readers while a sheet is
 * open. Render sheets after it, as siblings. Its last child must clear the home indicator.
 */
export default function Screen({ children }) {
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetOpen();
  return (
    <View
      aria-hidden={isCovered}
      // Otherwise a change of aria-hidden detaches and reattaches every native child.
      collapsable={false}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
    </View>
  );
}
