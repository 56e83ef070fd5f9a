import { useContext } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { SheetContext } from "../../context/SheetContext";
import BottomBar from "./BottomBar";
import DoubleTapGuard from "./DoubleTapGuard";
import SheetHeader from "./SheetHeader";
import styles from "./SheetPage.styles";

/** The content of a SheetFrame: a draggable header, scrolling `children`, and `footer` buttons. */
export default function SheetPage({ title, subtitle, footer, children }) {
  const { dragGesture, dismissSheet } = useContext(SheetContext);
  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHeader title={title} subtitle={subtitle} onClose={dismissSheet} />
        </View>
      </GestureDetector>
      {children && (
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      <BottomBar>{footer}</BottomBar>
      <DoubleTapGuard />
    </>
  );
}
