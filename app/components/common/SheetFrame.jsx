import { useEffect } from "react";
import { KeyboardAvoidingView, Pressable } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetContext } from "../../context/SheetContext";
import { useBackButton } from "../../hooks/useBackButton";
import { useRuntime } from "../../hooks/useRuntime";
import { useSheetMotion } from "../../hooks/useSheetMotion";
import { spacing } from "../../theme";
import DoubleTapGuard from "./DoubleTapGuard";
import styles from "./SheetFrame.styles";

/**
 * The backdrop and sliding panel of a bottom sheet, around one SheetPage at a time.
 *
 * It is an overlay and not a native modal, because iOS refuses to present a picker or another
 * modal while one is closing.
 */
export default function SheetFrame({ label, onClose, children }) {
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
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[styles.panel, panelStyle]}
      >
        <SheetContext value={{ dragGesture, dismissSheet: onClose && dismissSheet }}>
          {children}
        </SheetContext>
      </Animated.View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}
