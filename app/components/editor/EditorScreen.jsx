import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { useLayoutSize } from "../../hooks/editor/useLayoutSize";
import { useRecord } from "../../hooks/useRecord";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { openExportSheet } from "../../operations/export/openExportSheet";
import Header from "../common/Header";
import IconButton from "../common/IconButton";
import MessageStack from "../common/MessageStack";
import Screen from "../common/Screen";
import TextButton from "../common/TextButton";
import InformationSheet from "../information/InformationSheet";
import PresetsSheet from "../presets/PresetsSheet";
import EditorControls from "./EditorControls";
import styles from "./EditorScreen.styles";
import Preview from "./Preview";

export default function EditorScreen({ navigation, route: { params } }) {
  const runtime = useRuntime();
  const photos = useRecords("photos");
  const index = photos.findIndex(({ id }) => id === params.photoId);
  const photo = photos[index];
  const settings = useRecord("editSettings", photo.settingsId);
  const [boxSize, handleBoxLayout] = useLayoutSize();
  const previewRef = useRef(null);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const showPhotoAt = useCallback(
    (nextIndex) => navigation.setParams({ photoId: photos[nextIndex].id }),
    [navigation, photos],
  );

  return (
    <>
      <Screen>
        <Header
          title={photo.fileName}
          subtitle={`${index + 1} of ${photos.length}`}
          onBack={navigation.goBack}
          leading={
            <IconButton
              icon="information-circle"
              label="Photo information"
              onPress={() => setOpenSheet("information")}
            />
          }
        >
          <TextButton
            label="Export"
            onPress={() => openExportSheet(runtime, { currentPhotoId: photo.id })}
          />
        </Header>
        <View testID="preview-box" style={styles.previewBox} onLayout={handleBoxLayout}>
          {boxSize && (
            <Preview
              ref={previewRef}
              boxSize={boxSize}
              photo={photo}
              settings={settings}
              index={index}
              photoCount={photos.length}
              onIndexChange={showPhotoAt}
            />
          )}
          <MessageStack style={styles.messages} />
        </View>
        <EditorControls
          photo={photo}
          settings={settings}
          onDrag={(changes) => previewRef.current?.previewChanges(changes)}
          onOpenPresets={() => setOpenSheet("presets")}
          onOpenLibrary={() => navigation.navigate("LutLibrary", { photoId: photo.id })}
        />
      </Screen>
      {openSheet === "information" && <InformationSheet photo={photo} onClose={closeSheet} />}
      {openSheet === "presets" && (
        <PresetsSheet photo={photo} settings={settings} onClose={closeSheet} />
      )}
    </>
  );
}
