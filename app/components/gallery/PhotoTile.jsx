import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useRecord } from "../../hooks/useRecord";
import { useRuntime } from "../../hooks/useRuntime";
import { toggleSelected } from "../../operations/photos/selection";
import { isEdited, NEUTRAL_VALUES } from "../../utils/edit/editValues";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import CheckMark from "../common/CheckMark";
import Icon from "../common/Icon";
import Thumbnail from "../common/Thumbnail";
import Touchable from "../common/Touchable";
import gridStyles from "./PhotoGrid.styles";
import styles from "./PhotoTile.styles";

function PhotoTile({ photo }) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const values = useRecord("editSettings", photo.settingsId) ?? NEUTRAL_VALUES;
  const isSelecting = useGalleryState((state) => state.isSelecting);
  const isMissing = useGalleryState((state) => state.missingPhotoIds.has(photo.id));
  const isRaw = photo.format === "raw-preview";
  const hasEdits = isEdited(values);
  const labelParts = [
    photo.fileName,
    isRaw && "RAW",
    hasEdits && "edited",
    isMissing && "file missing",
  ];

  function openEditor() {
    navigation.navigate("Editor", { photoId: photo.id });
  }

  function toggleTile() {
    runtime.services.haptics.playSelection();
    toggleSelected(runtime, photo.id);
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelecting ? photo.selected : undefined}
      onPress={isSelecting ? toggleTile : openEditor}
      onLongPress={isSelecting ? openEditor : toggleTile}
      style={gridStyles.tile}
    >
      <Thumbnail photo={photo} values={values} variant="tile" style={styles.layer} />
      {isMissing && (
        <View style={[styles.layer, styles.missing]}>
          <Icon name="alert-circle" />
          <AppText variant="caption">File missing</AppText>
        </View>
      )}
      {hasEdits && (
        <View style={styles.editedBadge}>
          <Icon name="options" size={13} />
        </View>
      )}
      {isRaw && <Badge label="RAW" variant="overlay" style={styles.rawBadge} />}
      {photo.selected && <View style={[styles.layer, styles.selectedOutline]} />}
      {isSelecting && <CheckMark isChecked={photo.selected} isOverPhoto style={styles.checkMark} />}
    </Touchable>
  );
}

export default memo(PhotoTile);
