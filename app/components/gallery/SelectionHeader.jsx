import { useSelectedPhotos } from "../../hooks/gallery/useSelectedPhotos";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { endSelection, setAllSelected } from "../../operations/photos/selection";
import TextButton from "../common/TextButton";
import TitleBar from "./TitleBar";

export default function SelectionHeader() {
  const runtime = useRuntime();
  const selectedCount = useSelectedPhotos().length;
  const areAllSelected = selectedCount === useRecords("photos").length;

  return (
    <TitleBar title={selectedCount > 0 ? `${selectedCount} selected` : "Select photos"}>
      <TextButton
        label={areAllSelected ? "Deselect all" : "Select all"}
        color="text"
        onPress={() => setAllSelected(runtime, !areAllSelected)}
      />
      <TextButton label="Done" onPress={() => endSelection(runtime)} />
    </TitleBar>
  );
}
