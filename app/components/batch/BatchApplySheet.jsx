import { useState } from "react";
import { useSelectedPhotos } from "../../hooks/gallery/useSelectedPhotos";
import { useRuntime } from "../../hooks/useRuntime";
import { applyToPhotos } from "../../operations/edits/applyToPhotos";
import { listSourcePhotos } from "../../operations/edits/listSourcePhotos";
import { ALL_GROUP_KEYS, isEdited, pickEditValues } from "../../utils/edit/editValues";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import Sheet from "../common/Sheet";
import GroupChecklist from "./GroupChecklist";
import SourcePhotoStrip from "./SourcePhotoStrip";

const NO_EDITS_TEXT =
  "No photo has been edited yet. Open one, give it a look, then come back to copy it across.";

export default function BatchApplySheet({ onClose }) {
  const runtime = useRuntime();
  const photos = useSelectedPhotos();
  const [sources] = useState(() => listSourcePhotos(runtime));
  const [source, setSource] = useState(sources[0]);
  const [groupKeys, setGroupKeys] = useState(ALL_GROUP_KEYS);

  function applySettings() {
    onClose();
    const entries = photos.map((photo) => [photo.id, pickEditValues(source.values, groupKeys)]);
    return applyToPhotos(runtime, Object.fromEntries(entries));
  }

  if (!isEdited(sources[0].values)) {
    return (
      <Sheet
        title="Nothing to apply"
        subtitle={NO_EDITS_TEXT}
        onClose={onClose}
        footer={<Button label="OK" onPress={onClose} />}
      />
    );
  }
  const hasGroup = groupKeys.length > 0;
  return (
    <Sheet
      title="Apply settings"
      onClose={onClose}
      footer={
        <Button
          label={
            hasGroup ? `Apply to ${formatCount(photos.length, "photo")}` : "Choose what to apply"
          }
          isDisabled={!hasGroup}
          onPress={applySettings}
        />
      }
    >
      <SourcePhotoStrip sources={sources} selectedSource={source} onSelect={setSource} />
      <GroupChecklist values={source.values} groupKeys={groupKeys} onChange={setGroupKeys} />
    </Sheet>
  );
}
