import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme";
import styles from "./BottomBar.styles";

/** Holds the actions at the bottom of a screen or sheet, clear of the home indicator. */
export default function BottomBar({ style, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + spacing.xs, spacing.lg);
  return <View style={[styles.bar, { paddingBottom }, style]}>{children}</View>;
}
