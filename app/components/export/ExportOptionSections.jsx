import Section from "../common/Section";
import SegmentedRow from "../common/SegmentedRow";
import ToggleRow from "../common/ToggleRow";
import FormatRow from "./FormatRow";
import QualityRow from "./QualityRow";

const SIZE_OPTIONS = [
  { value: null, label: "Full" },
  { value: 4096, label: "4096" },
  { value: 2048, label: "2048" },
];

const DESTINATION_OPTIONS = [
  { value: "library", label: "Library" },
  { value: "share", label: "Share" },
];

export default function ExportOptionSections({ options, isHeicSupported, onChange }) {
  const isForLibrary = options.destination === "library";
  return (
    <>
      <Section>
        <FormatRow
          format={options.format}
          isHeicSupported={isHeicSupported}
          onChange={(format) => onChange({ format })}
        />
        <QualityRow quality={options.quality} onChange={(quality) => onChange({ quality })} />
        <SegmentedRow
          label="Size"
          options={SIZE_OPTIONS}
          value={options.maxSize}
          onChange={(maxSize) => onChange({ maxSize })}
        />
        <ToggleRow
          label="Include location"
          isOn={options.includeLocation}
          onChange={(includeLocation) => onChange({ includeLocation })}
        />
      </Section>
      <Section>
        <SegmentedRow
          label="Send to"
          options={DESTINATION_OPTIONS}
          value={options.destination}
          onChange={(destination) => onChange({ destination })}
        />
        <ToggleRow
          label="Save to app album"
          isOn={isForLibrary && options.saveToAlbum}
          isDisabled={!isForLibrary}
          onChange={(saveToAlbum) => onChange({ saveToAlbum })}
        />
      </Section>
    </>
  );
}
