import { useState } from "react";
import { useExportOptions } from "../../hooks/export/useExportOptions";
import { useExportScopes } from "../../hooks/export/useExportScopes";
import { useAsyncValue } from "../../hooks/useAsyncValue";
import { useRuntime } from "../../hooks/useRuntime";
import { exportPhotos } from "../../operations/export/exportCommands";
import { estimateJobByteCount, getOutputSize } from "../../utils/export/storageEstimates";
import { formatByteCount } from "../../utils/text/formatByteCount";
import { formatCount } from "../../utils/text/formatCount";
import Button from "../common/Button";
import InlineWarning from "../common/InlineWarning";
import SegmentedControl from "../common/SegmentedControl";
import SheetPage from "../common/SheetPage";
import AccessWarning from "./AccessWarning";
import ExportOptionSections from "./ExportOptionSections";

function describeOutput(photos, maxSize) {
  if (photos.length !== 1) return maxSize ? `Up to ${maxSize} px · sRGB` : "Full resolution · sRGB";
  const { width, height } = getOutputSize(photos[0], maxSize);
  return `${width} × ${height} px · sRGB`;
}

export default function ExportOptionsPage({ sheetRequest }) {
  const runtime = useRuntime();
  const scopes = useExportScopes(sheetRequest);
  const [scopeValue, setScopeValue] = useState(scopes[0].value);
  const { photos } = scopes.find((scope) => scope.value === scopeValue) ?? scopes[0];
  const { options, isHeicSupported, changeOptions } = useExportOptions(sheetRequest.initialOptions);
  const availableByteCount = useAsyncValue(runtime.services.fileSystem.getAvailableBytes).value;
  const requiredByteCount = estimateJobByteCount(photos, options.maxSize);

  return (
    <SheetPage
      title="Export"
      subtitle={describeOutput(photos, options.maxSize)}
      footer={
        <>
          {availableByteCount < requiredByteCount && (
            <InlineWarning
              text={`Storage is low: ${formatByteCount(availableByteCount)} free. Make room for about ${formatByteCount(requiredByteCount)} before you export.`}
            />
          )}
          {options.destination === "library" && <AccessWarning />}
          <Button
            icon="share"
            label={`Export ${formatCount(photos.length, "photo")}`}
            onPress={() => exportPhotos(runtime, photos, options)}
          />
        </>
      }
    >
      {scopes.length > 1 && (
        <SegmentedControl
          label="Photos to export"
          options={scopes}
          value={scopeValue}
          onChange={setScopeValue}
          isStretched
        />
      )}
      <ExportOptionSections
        options={options}
        isHeicSupported={isHeicSupported}
        onChange={changeOptions}
      />
    </SheetPage>
  );
}
