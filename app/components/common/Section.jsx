import { Children } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import styles from "./Section.styles";

/** A bordered group with a divider between its children, under an optional upper-case label. */
export default function Section({ label, footnote, children }) {
  return (
    <View style={styles.section}>
      {label && (
        <AppText role="heading" variant="section" color="textSecondary" style={styles.inset}>
          {label}
        </AppText>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </View>
      {footnote && (
        <AppText variant="notice" color="textTertiary" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
