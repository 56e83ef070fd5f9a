import { useNavigation } from "@react-navigation/native";
import { useSelectedPhotos } from "../../hooks/gallery/useSelectedPhotos";
import { useRuntime } from "../../hooks/useRuntime";
import { openExportSheet } from "../../operations/export/openExportSheet";
import AppText from "../common/AppText";
import BottomBar from "../common/BottomBar";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import styles from "./SelectionBar.styles";

export default function SelectionBar({ onApply, onRemove }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isEmpty = useSelectedPhotos().length === 0;
  const actions = [
    {
      label: "Compare looks",
      text: "Compare",
      icon: "grid",
      color: "text",
      onPress: () => navigation.navigate("Compare"),
    },
    { label: "Apply settings", icon: "color-wand", color: "text", onPress: onApply },
    { label: "Export", icon: "share", color: "accent", onPress: () => openExportSheet(runtime) },
    { label: "Remove", icon: "trash", color: "danger", onPress: onRemove },
  ];

  return (
    <BottomBar style={styles.bar}>
      {actions.map(({ label, text = label, icon, color, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          isDisabled={isEmpty}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} color={isEmpty ? "text" : color} />
          <AppText variant="caption" color={isEmpty ? "text" : color} numberOfLines={1}>
            {text}
          </AppText>
        </Touchable>
      ))}
    </BottomBar>
  );
}
