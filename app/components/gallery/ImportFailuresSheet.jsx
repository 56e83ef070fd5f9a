import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useRuntime } from "../../hooks/useRuntime";
import { clearImportFailures } from "../../operations/photos/importFailures";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import FailureList from "../common/FailureList";
import Sheet from "../common/Sheet";

/** Opens by itself when an import ends with files that could not be added. */
export default function ImportFailuresSheet() {
  const runtime = useRuntime();
  const failures = useGalleryState((state) => state.importFailures);
  const isImporting = useGalleryState((state) => state.importProgress.totalCount > 0);
  const closeSheet = () => clearImportFailures(runtime);

  if (isImporting || failures.length === 0) return null;
  return (
    <Sheet
      title={`${formatCount(failures.length, "file")} not added`}
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <FailureList failures={failures} />
    </Sheet>
  );
}
