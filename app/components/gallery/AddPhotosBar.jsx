import { View } from "react-native";
import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { cancelPhotoImport } from "../../operations/photos/importPhotos";
import AppText from "../common/AppText";
import BottomBar from "../common/BottomBar";
import Button from "../common/Button";
import Icon from "../common/Icon";
import TaskProgress from "../common/TaskProgress";
import styles from "./AddPhotosBar.styles";

/** The Add photos button, replaced by the progress of a pick or an import. */
export default function AddPhotosBar({ onAdd }) {
  const runtime = useRuntime();
  const isEmpty = useRecords("photos").length === 0;
  const isPicking = useGalleryState((state) => state.isPicking);
  const { doneCount, totalCount, cancelledCount } = useGalleryState(
    (state) => state.importProgress,
  );

  function renderAction() {
    if (isPicking) return <TaskProgress label="Getting your photos…" />;
    if (doneCount < cancelledCount) return <TaskProgress label="Stopping…" />;
    if (totalCount === 0) return <Button icon="add" label="Add photos" onPress={onAdd} />;
    return (
      <TaskProgress
        label={`Adding ${doneCount + 1} of ${totalCount}`}
        doneCount={doneCount}
        totalCount={totalCount}
        onCancel={() => cancelPhotoImport(runtime)}
      />
    );
  }

  return (
    <BottomBar>
      {renderAction()}
      {isEmpty && (
        <View style={styles.privacy}>
          <Icon name="lock-closed" size={13} color="textTertiary" />
          <AppText variant="notice" color="textTertiary" numberOfLines={1}>
            Your photos never leave this phone.
          </AppText>
        </View>
      )}
    </BottomBar>
  );
}
