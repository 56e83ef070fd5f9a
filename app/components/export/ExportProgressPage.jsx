import { useExportState } from "../../hooks/export/useExportState";
import { useRuntime } from "../../hooks/useRuntime";
import { cancelExport } from "../../operations/export/exportCommands";
import { formatTimeLeft } from "../../utils/export/formatTimeLeft";
import AppText from "../common/AppText";
import Button from "../common/Button";
import SheetPage from "../common/SheetPage";
import styles from "./ExportProgressPage.styles";
import JobProgress from "./JobProgress";

function getTexts({ isCancelling, isPaused, secondsLeft }) {
  if (isCancelling)
    return {
      title: "Stopping",
      status: "Finishing this photo",
      note: "Finished photos are kept.",
    };
  if (isPaused)
    return {
      title: "Export paused",
      status: "Waiting for you",
      note: "It carries on when you return.",
    };
  return {
    title: "Exporting",
    status: formatTimeLeft(secondsLeft),
    note: "Keep Printlight open until it ends.",
  };
}

export default function ExportProgressPage({ job }) {
  const runtime = useRuntime();
  const { isPaused, secondsLeft } = useExportState();
  const isCancelling = job.status === "cancelled";
  const { title, status, note } = getTexts({ isCancelling, isPaused, secondsLeft });

  return (
    <SheetPage
      title={title}
      footer={
        // The note takes the Export button's position, so a double tap there does not cancel.
        <>
          <Button
            variant="secondary"
            label="Cancel"
            isDisabled={isCancelling}
            onPress={() => cancelExport(runtime)}
          />
          <AppText variant="notice" color="textTertiary" style={styles.note}>
            {note}
          </AppText>
        </>
      }
    >
      <JobProgress job={job} status={status} isBusy={!isPaused && job.done === 0} />
    </SheetPage>
  );
}
