import { Platform, View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import { ADJUSTMENT_GROUPS } from "../../utils/edit/adjustments";
import { isGroupEdited } from "../../utils/edit/editValues";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./AdjustmentTabBar.styles";

// iOS has no trait for "tab", so VoiceOver would not announce a control.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function AdjustmentTabBar({ settings, activeKey, onSelect }) {
  const { haptics } = useRuntime().services;

  function selectTab(groupKey) {
    haptics.playSelection();
    onSelect(groupKey);
  }

  return (
    <View role="tablist" style={styles.bar}>
      {ADJUSTMENT_GROUPS.map(({ key, label, icon }) => {
        const isActive = key === activeKey;
        const isEdited = isGroupEdited(settings, key);
        const color = isActive ? "accent" : "textSecondary";
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-label={isEdited ? `${label}, edited` : label}
            aria-selected={isActive}
            onPress={() => selectTab(key)}
            style={styles.target}
          >
            <View style={[styles.tab, isActive && styles.activeTab]}>
              <Icon name={icon} isFilled={isActive} size={17} color={color} />
              <AppText variant="value" color={color}>
                {label}
              </AppText>
              <View style={[styles.dot, isEdited && styles.editedDot]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
