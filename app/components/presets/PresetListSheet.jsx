import { MAX_PRESET_COUNT } from "../../operations/presets/presetCommands";
import { isEdited } from "../../utils/edit/editValues";
import Button from "../common/Button";
import Section from "../common/Section";
import Sheet from "../common/Sheet";
import PresetRow from "./PresetRow";

const EMPTY_TEXT =
  "Save a LUT with its Light and Film settings, and reuse them on any photo or a whole shoot.";

function getDisabledLabel(presets, settings) {
  if (presets.length >= MAX_PRESET_COUNT) return `Limit is ${MAX_PRESET_COUNT} presets`;
  return isEdited(settings) ? null : "Edit this photo to save a preset";
}

export default function PresetListSheet({
  presets,
  photo,
  settings,
  onApply,
  onOpen,
  onSave,
  onClose,
}) {
  const disabledLabel = getDisabledLabel(presets, settings);
  const isEmpty = presets.length === 0;

  return (
    <Sheet
      title={isEmpty ? "No presets yet" : "Presets"}
      subtitle={isEmpty ? EMPTY_TEXT : null}
      onClose={onClose}
      footer={
        disabledLabel ? (
          <Button label={disabledLabel} isDisabled />
        ) : (
          <Button icon="bookmark" label="Save current settings" onPress={onSave} />
        )
      }
    >
      {!isEmpty && (
        <Section>
          {presets.map((preset) => (
            <PresetRow
              key={preset.id}
              preset={preset}
              photo={photo}
              onApply={() => onApply(preset)}
              onOpen={() => onOpen(preset)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
