import { useExportState } from "../../hooks/export/useExportState";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { closeExport } from "../../operations/export/exportCommands";
import SheetFrame from "../common/SheetFrame";
import ExportOptionsPage from "./ExportOptionsPage";
import ExportProgressPage from "./ExportProgressPage";
import ExportResumePage from "./ExportResumePage";
import ExportSummaryPage from "./ExportSummaryPage";

/** Sits above every screen, and is open while an export is being set up or a job exists. */
export default function ExportSheet() {
  const runtime = useRuntime();
  const { sheetRequest, isRunning } = useExportState();
  const [job] = useRecords("exportJobs");

  function renderCurrentStep() {
    if (!job) return <ExportOptionsPage sheetRequest={sheetRequest} />;
    if (isRunning) return <ExportProgressPage job={job} />;
    if (job.status === "pending") return <ExportResumePage job={job} />;
    return <ExportSummaryPage job={job} />;
  }

  if (!job && !sheetRequest) return null;
  // A stray tap on the backdrop must not discard an unfinished job.
  const isUnfinished = isRunning || job?.status === "pending";
  return (
    <SheetFrame label="Export" onClose={isUnfinished ? undefined : () => closeExport(runtime)}>
      {renderCurrentStep()}
    </SheetFrame>
  );
}
