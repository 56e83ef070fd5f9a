import { useState } from "react";
import { Keyboard, View } from "react-native";
import { useLibraryState } from "../../hooks/library/useLibraryState";
import { useLutBrowser } from "../../hooks/library/useLutBrowser";
import { useThumbnailSource } from "../../hooks/library/useThumbnailSource";
import { useRuntime } from "../../hooks/useRuntime";
import { commitEdit } from "../../operations/editor/editHistory";
import { toggleLibraryLayout } from "../../operations/luts/libraryView";
import Header from "../common/Header";
import IconButton from "../common/IconButton";
import MessageStack from "../common/MessageStack";
import Screen from "../common/Screen";
import ImportBar from "./ImportBar";
import ImportResultSheet from "./ImportResultSheet";
import LibraryList from "./LibraryList";
import styles from "./LibraryScreen.styles";
import LutFilterBar from "./LutFilterBar";
import LutSheet from "./LutSheet";
import PackSheet from "./PackSheet";

/** With the route parameter `photoId`, LUTs are shown on that photo and can be applied to it. */
export default function LibraryScreen({ navigation, route: { params } }) {
  const runtime = useRuntime();
  const browser = useLutBrowser();
  const source = useThumbnailSource(params?.photoId);
  const isGrid = useLibraryState((state) => state.isGrid);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  function openSheet(subject) {
    Keyboard.dismiss();
    setSheet(subject);
  }

  function applyLut() {
    closeSheet();
    commitEdit(runtime, source.settings.id, { lutId: sheet.lutId });
    navigation.goBack();
  }

  return (
    <>
      <Screen>
        <Header title="LUT library" onBack={navigation.goBack}>
          <IconButton
            icon={isGrid ? "list" : "grid"}
            label={isGrid ? "Show as list" : "Show as grid"}
            onPress={() => toggleLibraryLayout(runtime)}
          />
        </Header>
        <LutFilterBar browser={browser} />
        <View style={styles.content}>
          <LibraryList
            // The two layouts share no cells or measurements.
            key={isGrid}
            isGrid={isGrid}
            browser={browser}
            source={source}
            onOpenLut={(lutId) => openSheet({ lutId })}
            onOpenPack={(packName) => openSheet({ packName })}
          />
          <MessageStack />
        </View>
        <ImportBar onStart={() => browser.setQuery(null)} />
      </Screen>
      {sheet?.lutId && (
        <LutSheet
          lutId={sheet.lutId}
          source={source}
          canFavorite={browser.hasImportedLuts}
          onApply={params?.photoId ? applyLut : undefined}
          onClose={closeSheet}
        />
      )}
      {sheet?.packName && <PackSheet packName={sheet.packName} onClose={closeSheet} />}
      {sheet === null && <ImportResultSheet />}
    </>
  );
}
