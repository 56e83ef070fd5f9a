import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { getChoiceKey, useLutChoices } from "../../hooks/editor/useLutChoices";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import CardFrame from "./CardFrame";
import { CARD_WIDTH } from "./CardFrame.styles";
import LutCard from "./LutCard";
import styles from "./LutStrip.styles";

// Cards that stay visible before the selected one when the strip opens.
const LEADING_CARD_COUNT = 2;

export default function LutStrip({ onExpand, onOpenLibrary, ...cardProps }) {
  const { choices, initialIndex } = useLutChoices(cardProps.settings.lutId);
  const firstVisibleIndex = initialIndex - LEADING_CARD_COUNT;

  return (
    <View style={styles.strip}>
      <View role="radiogroup" aria-label="LUT" style={styles.list}>
        <FlashList
          horizontal
          data={choices}
          keyExtractor={getChoiceKey}
          renderItem={({ item }) => <LutCard choice={item} {...cardProps} />}
          initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
          drawDistance={2 * CARD_WIDTH}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          ListFooterComponent={
            <CardFrame name="Import" aria-label="Import LUTs" onPress={onOpenLibrary}>
              <Icon name="add" color="textSecondary" />
            </CardFrame>
          }
        />
      </View>
      <IconButton icon="grid" label="Show all LUTs" onPress={onExpand} style={styles.gridButton} />
    </View>
  );
}
