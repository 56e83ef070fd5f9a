import { useExportState } from "../../hooks/export/useExportState";
import { useRuntime } from "../../hooks/useRuntime";
import InlineWarning from "../common/InlineWarning";
import TextButton from "../common/TextButton";

/** Appears after the user has refused the permission to save. */
export default function AccessWarning() {
  const { system } = useRuntime().services;
  const { isAccessDenied } = useExportState();

  if (!isAccessDenied) return null;
  return (
    <InlineWarning text="Allow photo access to save to your library.">
      <TextButton label="Open Settings" onPress={system.openSettings} />
    </InlineWarning>
  );
}
