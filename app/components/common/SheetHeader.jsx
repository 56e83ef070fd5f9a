import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./SheetHeader.styles";
import Touchable from "./Touchable";

export default function SheetHeader({ title, subtitle, onClose }) {
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {onClose && <View style={styles.handle} />}
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {onClose && (
          <Touchable aria-label="Close" onPress={onClose} style={styles.closeButton}>
            <View style={styles.closeCircle}>
              <Icon name="close" size={18} color="textSecondary" />
            </View>
          </Touchable>
        )}
      </View>
      {subtitle && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}
