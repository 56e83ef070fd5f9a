import { EXPORT_FORMATS } from "../../utils/session/options";
import SegmentedRow from "../common/SegmentedRow";

export default function FormatRow({ format, isHeicSupported, onChange }) {
  const options = EXPORT_FORMATS.map((option) => ({
    ...option,
    isDisabled: option.value === "heic" && !isHeicSupported,
  }));
  return (
    <SegmentedRow
      label="Format"
      description={isHeicSupported ? null : "This phone has no HEIC encoder."}
      options={options}
      value={isHeicSupported ? format : "jpeg"}
      onChange={onChange}
    />
  );
}
