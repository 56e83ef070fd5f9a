import { useState } from "react";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { setLutsAdapted } from "../../operations/luts/lutCommands";
import { isAdaptable, isAdapted } from "../../utils/lut/adaptation";
import { selectPackLuts } from "../../utils/lut/lutFilters";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import Section from "../common/Section";
import Sheet from "../common/Sheet";
import ToggleRow from "../common/ToggleRow";
import DeleteLutsSheet from "./DeleteLutsSheet";

/** The actions that apply to every LUT of a pack. */
export default function PackSheet({ packName, onClose }) {
  const runtime = useRuntime();
  const luts = selectPackLuts(useRecords("luts"), packName);
  const adaptableLuts = luts.filter(isAdaptable);
  const countText = formatCount(luts.length, "LUT");
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    const subject = `“${packName}”, with its ${countText},`;
    return <DeleteLutsSheet noun="pack" subject={subject} luts={luts} onClose={onClose} />;
  }
  return (
    <Sheet
      title={packName}
      subtitle={countText}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label="Delete pack…"
          onPress={() => setIsDeleting(true)}
        />
      }
    >
      {adaptableLuts.length > 0 && (
        <Section>
          <ToggleRow
            icon="color-wand"
            label="Adapt for photos"
            description={`For the ${formatCount(adaptableLuts.length, "LUT")} made for log footage or another colour space.`}
            isOn={adaptableLuts.every(isAdapted)}
            onChange={(isOn) => setLutsAdapted(runtime, adaptableLuts, isOn)}
          />
        </Section>
      )}
    </Sheet>
  );
}
