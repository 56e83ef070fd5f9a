import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getChoiceKey, useLutChoices } from "../../hooks/editor/useLutChoices";
import { useBackButton } from "../../hooks/useBackButton";
import { motion } from "../../theme";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { CARD_WIDTH } from "./CardFrame.styles";
import ChipButton from "./ChipButton";
import ImportPrompt from "./ImportPrompt";
import LutCard from "./LutCard";
import styles, { GRID_PADDING } from "./LutGrid.styles";

/** Every LUT as a grid over the controls, so the preview stays in view while choosing. */
export default function LutGrid({ onClose, onOpenLibrary, ...cardProps }) {
  const insets = useSafeAreaInsets();
  const { choices, initialIndex, hasImportedLuts } = useLutChoices(cardProps.settings.lutId);
  const columnCount = Math.floor((useWindowDimensions().width - 2 * GRID_PADDING) / CARD_WIDTH);
  useBackButton(onClose, useIsFocused());

  return (
    <Animated.View
      entering={FadeIn.duration(motion.fadeDuration)}
      onAccessibilityEscape={onClose}
      style={styles.panel}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="row" style={styles.title}>
          {formatCount(choices.length - 1, "LUT")}
        </AppText>
        <ChipButton text="LUT library" onPress={onOpenLibrary} />
        <IconButton icon="chevron-down" label="Close LUT grid" onPress={onClose} />
      </View>
      <View role="radiogroup" aria-label="LUT" style={styles.list}>
        <FlashList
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
          ListFooterComponent={!hasImportedLuts && <ImportPrompt onPress={onOpenLibrary} />}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    </Animated.View>
  );
}
