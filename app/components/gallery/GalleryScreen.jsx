import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useBackButton } from "../../hooks/useBackButton";
import { useRuntime } from "../../hooks/useRuntime";
import { pickPhotos } from "../../operations/photos/pickPhotos";
import { endSelection } from "../../operations/photos/selection";
import BatchApplySheet from "../batch/BatchApplySheet";
import MessageStack from "../common/MessageStack";
import Screen from "../common/Screen";
import AddPhotosBar from "./AddPhotosBar";
import GalleryContent from "./GalleryContent";
import GalleryHeader from "./GalleryHeader";
import styles from "./GalleryScreen.styles";
import ImportFailuresSheet from "./ImportFailuresSheet";
import PhotoSourceSheet from "./PhotoSourceSheet";
import RemovePhotosSheet from "./RemovePhotosSheet";
import SelectionBar from "./SelectionBar";
import SelectionHeader from "./SelectionHeader";

export default function GalleryScreen() {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isSelecting = useGalleryState((state) => state.isSelecting);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  useBackButton(() => endSelection(runtime), isSelecting && isFocused);

  function addPhotos() {
    if (runtime.services.photoPicker.stripsLocation) return setOpenSheet("source");
    return pickPhotos(runtime, "library");
  }

  return (
    <>
      <Screen>
        {isSelecting ? <SelectionHeader /> : <GalleryHeader />}
        <View style={styles.content}>
          <GalleryContent />
          <MessageStack />
        </View>
        {isSelecting ? (
          <SelectionBar
            onApply={() => setOpenSheet("apply")}
            onRemove={() => setOpenSheet("remove")}
          />
        ) : (
          <AddPhotosBar onAdd={addPhotos} />
        )}
      </Screen>
      {openSheet === "source" && <PhotoSourceSheet onClose={closeSheet} />}
      {openSheet === "apply" && <BatchApplySheet onClose={closeSheet} />}
      {openSheet === "remove" && <RemovePhotosSheet onClose={closeSheet} />}
      {openSheet === null && isFocused && <ImportFailuresSheet />}
    </>
  );
}
