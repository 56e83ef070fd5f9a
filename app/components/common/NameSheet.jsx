import { useState } from "react";
import { View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton";
import { useSinglePress } from "../../hooks/useSinglePress";
import { getNameError, normalizeName } from "../../utils/text/names";
import AppText from "./AppText";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import FieldError from "./FieldError";
import styles from "./NameSheet.styles";
import Sheet from "./Sheet";
import TextField from "./TextField";

/**
 * Asks for a name that is not among `existingNames`. Saving closes the sheet and then calls
 * `onSubmit(name)`. The backdrop does not dismiss it, so a tap beside the keyboard loses no text.
 */
export default function NameSheet({ title, initialName = "", existingNames, onSubmit, onClose }) {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = normalizeName(text);
  const error = getNameError(name, existingNames);
  const isErrorVisible = hasSubmitted && error !== null;
  useBackButton(onClose);

  const submitName = useSinglePress(async () => {
    setHasSubmitted(true);
    if (error !== null) return;
    onClose();
    await onSubmit(name);
  });

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Cancel" onPress={onClose} />
      <Button label="Save" onPress={submitName} />
    </ButtonRow>
  );

  return (
    <Sheet title={title} footer={footer}>
      <View style={styles.field}>
        <AppText variant="section" color="textSecondary" style={styles.inset}>
          Name
        </AppText>
        <TextField
          aria-label="Name"
          autoFocus
          selectTextOnFocus
          autoCapitalize="words"
          enterKeyHint="done"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
          style={[styles.input, isErrorVisible && styles.invalidInput]}
        />
        {isErrorVisible && <FieldError text={error} style={styles.inset} />}
      </View>
    </Sheet>
  );
}
