import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLutChoices } from "../../hooks/editor/useLutChoices";
import { useBackButton } from "../../hooks/useBackButton";
import { motion } from "../../theme";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import LutFilterBar from "../library/LutFilterBar";
import NoLutsFound from "../library/NoLutsFound";
import ChipButton from "./ChipButton";
import styles from "./LutGrid.styles";
import LutGridList from "./LutGridList";

/**
 * A panel of `height` over the controls, so the preview stays in view while choosing. The keyboard
 * would cover it, so it fills the screen from the start of typing until a result is chosen.
 */
export default function LutGrid({ height, onClose, onOpenLibrary, onSelect, ...cardProps }) {
  const insets = useSafeAreaInsets();
  const { browser, choices, selectedIndex } = useLutChoices(cardProps.settings.lutId);
  const [isTyping, setIsTyping] = useState(false);
  const isFullScreen = isTyping && browser.query !== null;
  useBackButton(onClose, useIsFocused());

  function selectLut(lutId) {
    Keyboard.dismiss();
    setIsTyping(false);
    onSelect(lutId);
  }

  return (
    <Animated.View
      entering={FadeIn.duration(motion.fadeDuration)}
      // View ignores aria-modal on a phone.
      accessibilityViewIsModal={isFullScreen}
      onAccessibilityEscape={onClose}
      style={[styles.panel, isFullScreen ? { top: insets.top } : { height }]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="row" style={styles.title}>
          {formatCount(browser.luts.length, "LUT")}
        </AppText>
        <ChipButton text="LUT library" onPress={onOpenLibrary} />
        <IconButton icon="chevron-down" label="Close LUT grid" onPress={onClose} />
      </View>
      <LutFilterBar browser={browser} onSearchFocus={() => setIsTyping(true)} />
      {browser.hasImportedLuts && browser.luts.length === 0 ? (
        <NoLutsFound browser={browser} />
      ) : (
        <LutGridList
          browser={browser}
          choices={choices}
          selectedIndex={selectedIndex}
          onOpenLibrary={onOpenLibrary}
          onSelect={selectLut}
          {...cardProps}
        />
      )}
    </Animated.View>
  );
}
