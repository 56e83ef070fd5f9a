import { Children } from "react";
import { View } from "react-native";
import styles from "./ButtonRow.styles";

/** Buttons side by side, at equal widths. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}
