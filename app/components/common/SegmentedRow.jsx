import Row from "./Row";
import SegmentedControl from "./SegmentedControl";

export default function SegmentedRow({ label, description, ...controlProps }) {
  return (
    <Row label={label} description={description}>
      <SegmentedControl label={label} {...controlProps} />
    </Row>
  );
}
