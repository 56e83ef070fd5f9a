import { ScrollView, View } from "react-native";
import AppText from "./AppText";
import styles from "./EmptyState.styles";
import IconTile from "./IconTile";

/** Fills its parent with an `icon` or `illustration`, an explanation, and `children` as actions. */
export default function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration ?? <IconTile name={icon} isLarge />}
      <View style={styles.texts}>
        <AppText role="heading" variant={illustration ? "display" : "title"} style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}
