import { View } from "react-native";
import { useEditActions } from "../../hooks/editor/useEditActions";
import IconButton from "../common/IconButton";
import ChipButton from "./ChipButton";
import styles from "./EditorToolbar.styles";

export default function EditorToolbar({ settings, onOpenPresets }) {
  const { canUndo, canRedo, canReset, canPaste, ...actions } = useEditActions(settings);
  return (
    <View style={styles.toolbar}>
      <IconButton icon="arrow-undo" label="Undo" isDisabled={!canUndo} onPress={actions.onUndo} />
      <IconButton icon="arrow-redo" label="Redo" isDisabled={!canRedo} onPress={actions.onRedo} />
      <IconButton icon="bookmark" label="Presets" onPress={onOpenPresets} />
      <View style={styles.chips}>
        <ChipButton text="Reset" isDisabled={!canReset} onPress={actions.onReset} />
        <ChipButton text="Copy" label="Copy settings" onPress={actions.onCopy} />
        <ChipButton
          text="Paste"
          label="Paste settings"
          isDisabled={!canPaste}
          onPress={actions.onPaste}
        />
      </View>
    </View>
  );
}
