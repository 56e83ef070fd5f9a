import { useRuntime } from "../../hooks/useRuntime";
import { cancelExport, resumeExport } from "../../operations/export/exportCommands";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import SheetPage from "../common/SheetPage";
import AccessWarning from "./AccessWarning";
import JobProgress from "./JobProgress";

export default function ExportResumePage({ job }) {
  const runtime = useRuntime();
  const remainingCount = job.photoIds.length - job.done - job.failed;

  return (
    <SheetPage
      title="Resume export?"
      subtitle="Printlight closed before it finished."
      footer={
        <>
          <AccessWarning />
          <ButtonRow>
            <Button variant="secondary" label="Stop here" onPress={() => cancelExport(runtime)} />
            <Button icon="play" label="Resume" onPress={() => resumeExport(runtime)} />
          </ButtonRow>
        </>
      }
    >
      <JobProgress job={job} status={`${formatCount(remainingCount, "photo")} to go`} />
    </SheetPage>
  );
}
