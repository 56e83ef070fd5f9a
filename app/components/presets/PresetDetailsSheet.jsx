import { useRecord } from "../../hooks/useRecord";
import { ADJUSTMENT_GROUPS } from "../../utils/edit/adjustments";
import { describeGroupValues } from "../../utils/edit/describeGroupValues";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Row from "../common/Row";
import Section from "../common/Section";
import Sheet from "../common/Sheet";

export default function PresetDetailsSheet({ preset, onRename, onDelete, onClose }) {
  const lut = useRecord("luts", preset.values.lutId);
  return (
    <Sheet
      title={preset.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" icon="create" label="Rename" onPress={onRename} />
          <Button variant="danger" icon="trash" label="Delete" onPress={onDelete} />
        </ButtonRow>
      }
    >
      <Section>
        {ADJUSTMENT_GROUPS.map(({ key, label, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={label}
            description={describeGroupValues(key, preset.values, lut)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
