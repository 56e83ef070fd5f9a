import { View } from "react-native";
import AppText from "./AppText";
import styles from "./Badge.styles";

/** `variant` is "neutral", "accent", or "overlay" for a badge on a photo. */
export default function Badge({ label, variant = "neutral", style }) {
  const color = { neutral: "textSecondary", accent: "accent", overlay: "text" }[variant];
  return (
    <View style={[styles.badge, styles[variant], style]}>
      <AppText variant="caption" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
