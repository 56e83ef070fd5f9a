import { useLibraryState } from "../../hooks/library/useLibraryState";
import { useRuntime } from "../../hooks/useRuntime";
import { clearImportResult } from "../../operations/luts/importResult";
import { adaptLuts } from "../../operations/luts/lutCommands";
import { isAdaptable } from "../../utils/lut/adaptation";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import FailureList from "../common/FailureList";
import Sheet from "../common/Sheet";
import AdaptableLutList from "./AdaptableLutList";

function describeOmissions({ addedLuts, failures, skippedCount, cancelledCount }) {
  const sentences = [
    cancelledCount > 0 && `Cancelled with ${formatCount(cancelledCount, "LUT")} to go.`,
    addedLuts.length + failures.length + cancelledCount === 0 && "No .cube files were found.",
    skippedCount > 0 &&
      formatCount(skippedCount, "skipped: not a .cube file.", "skipped: not .cube files."),
  ];
  return sentences.filter(Boolean).join(" ") || undefined;
}

/** Opens by itself when an import ends with something to tell or to decide. */
export default function ImportResultSheet() {
  const runtime = useRuntime();
  const result = useLibraryState((state) => state.importResult);
  if (result === null) return null;

  const { addedLuts, failures } = result;
  const adaptableLuts = addedLuts.filter(isAdaptable);
  const canAdapt = adaptableLuts.length > 0;
  const closeSheet = () => clearImportResult(runtime);

  function adaptAddedLuts() {
    closeSheet();
    return adaptLuts(runtime, adaptableLuts);
  }

  return (
    <Sheet
      title={`${addedLuts.length > 0 ? formatCount(addedLuts.length, "LUT") : "No LUTs"} added`}
      subtitle={describeOmissions(result)}
      onClose={closeSheet}
      footer={
        <>
          {canAdapt && (
            <Button icon="color-wand" label="Adapt for photos" onPress={adaptAddedLuts} />
          )}
          <Button
            variant={canAdapt ? "secondary" : "primary"}
            label={canAdapt ? "Not now" : "Done"}
            onPress={closeSheet}
          />
        </>
      }
    >
      {failures.length > 0 && (
        <FailureList
          label={`${formatCount(failures.length, "file")} not added`}
          failures={failures}
        />
      )}
      {canAdapt && <AdaptableLutList luts={adaptableLuts} />}
    </Sheet>
  );
}
