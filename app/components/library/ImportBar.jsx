import { useLibraryState } from "../../hooks/library/useLibraryState";
import { useRuntime } from "../../hooks/useRuntime";
import { cancelLutImport } from "../../operations/luts/importLuts";
import { pickLuts } from "../../operations/luts/pickLuts";
import BottomBar from "../common/BottomBar";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import TaskProgress from "../common/TaskProgress";

/** The two import buttons, replaced by the progress of a pick or an import. */
export default function ImportBar({ onStart }) {
  const runtime = useRuntime();
  const isPicking = useLibraryState((state) => state.isPicking);
  const importTask = useLibraryState((state) => state.importTask);
  const cancelImport = () => cancelLutImport(runtime);

  function pickFrom(source) {
    onStart();
    return pickLuts(runtime, source);
  }

  function renderProgress() {
    if (isPicking) return <TaskProgress label="Getting your files…" />;
    const { doneCount, totalCount, isStopping } = importTask;
    if (isStopping) return <TaskProgress label="Stopping…" />;
    if (totalCount === 0) return <TaskProgress label="Looking for LUTs…" onCancel={cancelImport} />;
    return (
      <TaskProgress
        label={`Adding ${doneCount + 1} of ${totalCount}`}
        doneCount={doneCount}
        totalCount={totalCount}
        onCancel={cancelImport}
      />
    );
  }

  if (isPicking || importTask !== null) return <BottomBar>{renderProgress()}</BottomBar>;
  return (
    <BottomBar>
      <ButtonRow>
        <Button variant="secondary" label="Import folder" onPress={() => pickFrom("directory")} />
        <Button icon="add" label="Import files" onPress={() => pickFrom("files")} />
      </ButtonRow>
    </BottomBar>
  );
}
