import { View } from "react-native";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./LibrarySectionHeader.styles";

export default function LibrarySectionHeader({ section: { title, luts }, onDelete }) {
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
            {formatCount(luts.length, "LUT")}
          </AppText>
        )}
      </View>
      {onDelete && (
        <Touchable aria-label={`Delete pack ${title}`} onPress={onDelete} style={styles.button}>
          <Icon name="trash" size={18} color="textTertiary" />
        </Touchable>
      )}
    </View>
  );
}
