import { useRecord } from "../../hooks/useRecord";
import { useRuntime } from "../../hooks/useRuntime";
import { ADJUSTMENT_GROUPS } from "../../utils/edit/adjustments";
import { describeGroupValues } from "../../utils/edit/describeGroupValues";
import CheckMark from "../common/CheckMark";
import Row from "../common/Row";
import Section from "../common/Section";

/** A checkbox for each adjustment group, showing the `values` that it would apply. */
export default function GroupChecklist({ values, groupKeys, onChange }) {
  const { haptics } = useRuntime().services;
  const lut = useRecord("luts", values.lutId);

  function toggleGroup(groupKey) {
    haptics.playToggle();
    const otherKeys = groupKeys.filter((key) => key !== groupKey);
    onChange(groupKeys.includes(groupKey) ? otherKeys : [...otherKeys, groupKey]);
  }

  return (
    <Section>
      {ADJUSTMENT_GROUPS.map(({ key, label, icon }) => (
        <Row
          key={key}
          role="checkbox"
          aria-checked={groupKeys.includes(key)}
          icon={icon}
          label={label}
          description={describeGroupValues(key, values, lut)}
          onPress={() => toggleGroup(key)}
        >
          <CheckMark isChecked={groupKeys.includes(key)} />
        </Row>
      ))}
    </Section>
  );
}
