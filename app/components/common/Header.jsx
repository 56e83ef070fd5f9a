import { View } from "react-native";
import AppText from "./AppText";
import styles from "./Header.styles";
import IconButton from "./IconButton";

/** A back button and `leading`, a centered title and subtitle, and `children` on the right. */
export default function Header({ title, subtitle, onBack, leading, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        {leading}
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={subtitle ? "row" : "header"}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.title}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}
