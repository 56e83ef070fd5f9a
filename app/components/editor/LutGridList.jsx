import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getChoiceKey } from "../../hooks/editor/useLutChoices";
import { useScrollReset } from "../../hooks/library/useScrollReset";
import { CARD_WIDTH } from "./CardFrame.styles";
import ImportPrompt from "./ImportPrompt";
import LutCard from "./LutCard";
import styles, { GRID_PADDING } from "./LutGridList.styles";

export default function LutGridList({
  browser,
  choices,
  selectedIndex,
  onOpenLibrary,
  ...cardProps
}) {
  const insets = useSafeAreaInsets();
  const columnCount = Math.floor((useWindowDimensions().width - 2 * GRID_PADDING) / CARD_WIDTH);
  const listRef = useScrollReset(browser.listKey);
  const [initialIndex] = useState(selectedIndex);

  return (
    <View role="radiogroup" aria-label="LUT" style={styles.list}>
      <FlashList
        ref={listRef}
        data={choices}
        numColumns={columnCount}
        keyExtractor={getChoiceKey}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <LutCard choice={item} {...cardProps} />
          </View>
        )}
        initialScrollIndex={
          initialIndex >= 2 * columnCount ? initialIndex - columnCount : undefined
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={!browser.hasImportedLuts && <ImportPrompt onPress={onOpenLibrary} />}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </View>
  );
}
