import { useJobPhotos } from "../../hooks/export/useJobPhotos";
import { useRuntime } from "../../hooks/useRuntime";
import {
  closeExport,
  retryFailedPhotos,
  reviseFailedPhotos,
  shareExportedPhotos,
} from "../../operations/export/exportCommands";
import { describeJobResult } from "../../utils/export/describeJobResult";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import FailureList from "../common/FailureList";
import Row from "../common/Row";
import Section from "../common/Section";
import SheetPage from "../common/SheetPage";
import AccessWarning from "./AccessWarning";
import ExportedPhotos from "./ExportedPhotos";

export default function ExportSummaryPage({ job }) {
  const runtime = useRuntime();
  const failures = useJobPhotos(job, "failed").map((photo) => ({
    name: photo.fileName,
    reason: photo.lastError,
  }));
  const { title, subtitle, notes } = describeJobResult(job);
  const canRetry = failures.length > 0;
  const canShare = job.destination === "share" && job.done > 0;

  return (
    <SheetPage
      title={title}
      subtitle={subtitle}
      footer={
        <>
          <AccessWarning />
          {canShare && (
            <Button
              variant="secondary"
              icon="share"
              label="Share"
              onPress={() => shareExportedPhotos(runtime)}
            />
          )}
          {canRetry ? (
            <ButtonRow>
              <Button
                variant="secondary"
                label="Edit options"
                onPress={() => reviseFailedPhotos(runtime)}
              />
              <Button icon="refresh" label="Retry" onPress={() => retryFailedPhotos(runtime)} />
            </ButtonRow>
          ) : (
            <Button label="Done" onPress={() => closeExport(runtime)} />
          )}
        </>
      }
    >
      {job.done > 0 && <ExportedPhotos job={job} />}
      {canRetry && <FailureList label="Not exported" failures={failures} />}
      {notes.length > 0 && (
        <Section>
          {notes.map((note) => (
            <Row key={note.label} {...note} />
          ))}
        </Section>
      )}
    </SheetPage>
  );
}
