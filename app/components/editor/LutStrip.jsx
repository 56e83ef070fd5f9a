import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { View } from "react-native";
import { getChoiceKey, useLutChoices } from "../../hooks/editor/useLutChoices";
import { useChangeEffect } from "../../hooks/library/useChangeEffect";
import { ALL_FILTER } from "../../utils/lut/lutFilters";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import CardFrame from "./CardFrame";
import { CARD_WIDTH } from "./CardFrame.styles";
import LutCard from "./LutCard";
import styles from "./LutStrip.styles";

// Cards that stay visible before the selected one when the strip opens.
const LEADING_CARD_COUNT = 2;

export default function LutStrip({ onExpand, onOpenLibrary, ...cardProps }) {
  const { browser, choices, selectedIndex } = useLutChoices(cardProps.settings.lutId);
  const [firstVisibleIndex] = useState(selectedIndex - LEADING_CARD_COUNT);
  const isFiltered = browser.filter !== ALL_FILTER;
  const listRef = useRef(null);
  const isFocused = useIsFocused();

  // The library can change both the filter and the LUT while it covers the editor.
  useChangeEffect(isFocused && browser.listKey, () => {
    const offset = Math.max(0, selectedIndex - LEADING_CARD_COUNT) * CARD_WIDTH;
    if (isFocused) listRef.current?.scrollToOffset({ offset, animated: false });
  });

  const lastCard = isFiltered ? (
    <CardFrame name="Clear filter" onPress={() => browser.selectFilter(ALL_FILTER.key)}>
      <Icon name="close" color="textSecondary" />
    </CardFrame>
  ) : (
    <CardFrame name="Import" aria-label="Import LUTs" onPress={onOpenLibrary}>
      <Icon name="add" color="textSecondary" />
    </CardFrame>
  );

  return (
    <View style={styles.strip}>
      <View role="radiogroup" aria-label="LUT" style={styles.list}>
        <FlashList
          ref={listRef}
          horizontal
          data={choices}
          keyExtractor={getChoiceKey}
          renderItem={({ item }) => <LutCard choice={item} {...cardProps} />}
          initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={2 * CARD_WIDTH}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          ListFooterComponent={lastCard}
        />
      </View>
      <IconButton
        icon={isFiltered ? "funnel" : "grid"}
        color={isFiltered ? "accent" : "text"}
        label="Show all LUTs"
        accessibilityHint={isFiltered ? `Filtered by ${browser.filter.label}` : undefined}
        onPress={onExpand}
        style={styles.gridButton}
      />
    </View>
  );
}
