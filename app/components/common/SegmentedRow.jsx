import Row from "./Row";
import SegmentedControl from "./SegmentedControl";

export default function SegmentedRow({ icon, label, description, ...controlProps }) {
  return (
    <Row icon={icon} label={label} description={description}>
      <SegmentedControl label={label} {...controlProps} />
    </Row>
  );
}
