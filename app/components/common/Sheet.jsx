import { useEffect } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/useBackButton";
import { useRuntime } from "../../hooks/useRuntime";
import { useSheetMotion } from "../../hooks/useSheetMotion";
import { spacing } from "../../theme";
import BottomBar from "./BottomBar";
import styles from "./Sheet.styles";
import SheetHeader from "./SheetHeader";

/**
 * A bottom sheet, open for as long as it is mounted. Render it as a sibling after `<Screen>`.
 * `children` scroll and `footer` holds the buttons. Without `onClose` it cannot be dismissed.
 *
 * It is an overlay and not a native modal, because iOS refuses to present a picker or another
 * modal while one is closing.
 */
export default function Sheet({ title, subtitle, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  const { sheets } = useRuntime();
  const { dismissSheet, dragGesture, panelStyle, backdropStyle } = useSheetMotion(onClose);
  useBackButton(dismissSheet);

  useEffect(() => {
    sheets.store.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => sheets.store.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, [sheets]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable focusable={false} onPress={dismissSheet} style={styles.backdropButton} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader title={title} subtitle={subtitle} onClose={onClose && dismissSheet} />
          </View>
        </GestureDetector>
        {children && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        <BottomBar>{footer}</BottomBar>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
