import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { useImportReveal } from "../../hooks/library/useImportReveal";
import { useScrollReset } from "../../hooks/library/useScrollReset";
import { groupLutsByPack, listLibraryItems } from "../../utils/lut/librarySections";
import { FAVORITES_FILTER, RECENT_FILTER } from "../../utils/lut/lutFilters";
import ImportHint from "./ImportHint";
import styles from "./LibraryList.styles";
import LibrarySectionHeader from "./LibrarySectionHeader";
import LutRow from "./LutRow";
import LutTileRow, { COLUMN_COUNT } from "./LutTileRow";
import NoLutsFound from "./NoLutsFound";

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

export default function LibraryList({ browser, isGrid, source, onOpenLut, onOpenPack }) {
  const { luts, filter, query, hasImportedLuts } = browser;
  const isGrouped = filter !== RECENT_FILTER;
  const showsWholePacks = query === null && filter !== FAVORITES_FILTER;
  const items = useMemo(() => {
    const sections = isGrouped
      ? groupLutsByPack(luts)
      : [{ key: "recent", title: "Recently used", luts }];
    return listLibraryItems(sections, isGrid ? COLUMN_COUNT : 1);
  }, [isGrid, isGrouped, luts]);
  const listRef = useScrollReset(browser.listKey);
  useImportReveal(listRef, items);

  function renderItem({ item }) {
    if (item.type === "header") {
      const { packName } = item.section;
      const onOpenOptions = packName && showsWholePacks ? () => onOpenPack(packName) : undefined;
      return <LibrarySectionHeader section={item.section} onOpenOptions={onOpenOptions} />;
    }
    if (isGrid) return <LutTileRow luts={item.luts} source={source} onOpen={onOpenLut} />;
    return (
      <LutRow
        lut={item.luts[0]}
        source={source}
        isFirst={item.isFirst}
        isLast={item.isLast}
        showsPack={!isGrouped}
        canFavorite={hasImportedLuts}
        onOpen={onOpenLut}
      />
    );
  }

  if (luts.length === 0) return <NoLutsFound browser={browser} />;
  return (
    <FlashList
      ref={listRef}
      testID="library-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={hasImportedLuts ? null : ImportHint}
      contentContainerStyle={styles.content}
    />
  );
}
