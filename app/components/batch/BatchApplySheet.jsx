import { useState } from "react";
import { useBatchApply } from "../../hooks/batch/useBatchApply";
import { useBatchSources } from "../../hooks/batch/useBatchSources";
import { useSelectedPhotos } from "../../hooks/gallery/useSelectedPhotos";
import { ALL_GROUP_KEYS } from "../../utils/edit/editValues";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import InlineWarning from "../common/InlineWarning";
import Section from "../common/Section";
import SegmentedControl from "../common/SegmentedControl";
import Sheet from "../common/Sheet";
import TaskProgress from "../common/TaskProgress";
import ToggleRow from "../common/ToggleRow";
import GroupChecklist from "./GroupChecklist";
import SourceStrip from "./SourceStrip";

const NO_EDITS_TEXT =
  "No photo has been edited yet. Open one and give it a look, then copy it across from here.";
const KIND_OPTIONS = [
  { value: "photo", label: "From a photo" },
  { value: "preset", label: "From a preset" },
];

export default function BatchApplySheet({ onClose }) {
  const photos = useSelectedPhotos();
  const { source, sources, hasEditedPhoto, hasPresets, selectSource, selectKind } = useBatchSources(
    photos[0],
  );
  const { applyBatch, measuredCount } = useBatchApply(onClose);
  const [checkedKeys, setCheckedKeys] = useState(ALL_GROUP_KEYS);
  const [isMatchOn, setIsMatchOn] = useState(false);

  const isFromPhoto = source.kind === "photo";
  const hasValues = hasEditedPhoto || !isFromPhoto;
  const groupKeys = hasValues ? checkedKeys : [];
  const shouldMatchBrightness = isMatchOn && isFromPhoto;
  const canApply = groupKeys.length > 0 || shouldMatchBrightness;

  const footer =
    measuredCount === null ? (
      <Button
        label={
          canApply ? `Apply to ${formatCount(photos.length, "photo")}` : "Choose what to apply"
        }
        isDisabled={!canApply}
        onPress={() => applyBatch({ source, photos, groupKeys, shouldMatchBrightness })}
      />
    ) : (
      <TaskProgress
        label="Matching brightness"
        doneCount={measuredCount}
        totalCount={photos.length}
        onCancel={onClose}
      />
    );

  return (
    <Sheet title="Apply settings" onClose={onClose} footer={footer}>
      {hasPresets && (
        <SegmentedControl
          label="Source"
          options={KIND_OPTIONS}
          value={source.kind}
          onChange={selectKind}
          isStretched
        />
      )}
      <SourceStrip
        key={source.kind}
        sources={sources}
        selectedSource={source}
        onSelect={selectSource}
      />
      {hasValues ? (
        <GroupChecklist values={source.values} groupKeys={groupKeys} onChange={setCheckedKeys} />
      ) : (
        <InlineWarning text={NO_EDITS_TEXT} />
      )}
      <Section>
        <ToggleRow
          icon="contrast"
          label="Match brightness"
          description={isFromPhoto ? "Evens out exposure" : "Needs a photo to match"}
          isOn={shouldMatchBrightness}
          isDisabled={!isFromPhoto}
          onChange={setIsMatchOn}
        />
      </Section>
    </Sheet>
  );
}
