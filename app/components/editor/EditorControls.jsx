import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutSize } from "../../hooks/editor/useLayoutSize";
import { useRuntime } from "../../hooks/useRuntime";
import { commitEdit } from "../../operations/editor/editHistory";
import { spacing } from "../../theme";
import AdjustmentTabs from "./AdjustmentTabs";
import styles from "./EditorControls.styles";
import EditorToolbar from "./EditorToolbar";
import LutGrid from "./LutGrid";
import LutStrip from "./LutStrip";

/** Everything below the preview. Its height is constant, and the LUT grid covers it. */
export default function EditorControls({ photo, settings, onDrag, onOpenLibrary, onOpenPresets }) {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [size, handleLayout] = useLayoutSize();
  const commitChanges = (changes) => commitEdit(runtime, settings.id, changes);

  function selectLut(lutId) {
    runtime.services.haptics.playSelection();
    commitChanges({ lutId });
  }

  const pickerProps = { photo, settings, onSelect: selectLut, onOpenLibrary };

  return (
    <>
      <View
        aria-hidden={isGridOpen}
        // Otherwise a change of aria-hidden detaches and reattaches every native child.
        collapsable={false}
        onLayout={handleLayout}
        style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }}
      >
        <EditorToolbar settings={settings} onOpenPresets={onOpenPresets} />
        <View style={styles.strip}>
          {!isGridOpen && <LutStrip {...pickerProps} onExpand={() => setIsGridOpen(true)} />}
        </View>
        <AdjustmentTabs settings={settings} onDrag={onDrag} onCommit={commitChanges} />
      </View>
      {isGridOpen && (
        <LutGrid {...pickerProps} height={size?.height} onClose={() => setIsGridOpen(false)} />
      )}
    </>
  );
}
