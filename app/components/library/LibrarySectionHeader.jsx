import { View } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./LibrarySectionHeader.styles";

export default function LibrarySectionHeader({ section: { title, luts }, onOpenOptions }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="section"
          color="textSecondary"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {luts.length > 1 && (
          <AppText variant="caption" color="textTertiary">
            {luts.length.toLocaleString("en-GB")}
          </AppText>
        )}
      </View>
      {onOpenOptions && (
        <Touchable
          aria-label={`Options for ${title}`}
          onPress={onOpenOptions}
          style={styles.button}
        >
          <Icon name="ellipsis-horizontal" isFilled size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}
