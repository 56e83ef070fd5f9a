import { useRuntime } from "../../hooks/useRuntime";
import { deleteLuts, listEditsUsingLuts } from "../../operations/luts/deleteLuts";
import { formatCount } from "../../utils/text/formatCount";
import ConfirmSheet from "../common/ConfirmSheet";

function describeUsage(photoCount) {
  if (photoCount === 0) return "No photos use it.";
  return `${formatCount(photoCount, "photo uses", "photos use")} it and will be left without a LUT.`;
}

/** Confirms deleting `luts`. `noun` is "LUT" or "pack", and `subject` names it in a sentence. */
export default function DeleteLutsSheet({ noun, subject, luts, onClose }) {
  const runtime = useRuntime();
  const photoCount = listEditsUsingLuts(runtime, luts).length;
  return (
    <ConfirmSheet
      title={`Delete this ${noun}?`}
      message={`${subject} will be removed from Printlight. ${describeUsage(photoCount)}`}
      confirmLabel={`Delete ${noun}`}
      onConfirm={() => deleteLuts(runtime, luts)}
      onClose={onClose}
    />
  );
}
