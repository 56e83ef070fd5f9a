import { QUALITY_RANGE } from "../../utils/session/options";
import SliderRow from "../common/SliderRow";
import styles from "./QualityRow.styles";

export default function QualityRow({ quality, onChange }) {
  return (
    <SliderRow
      label="Quality"
      isInSection
      range={QUALITY_RANGE}
      value={quality}
      onCommit={onChange}
      style={styles.row}
    />
  );
}
