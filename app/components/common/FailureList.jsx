import { useState } from "react";
import Row from "./Row";
import Section from "./Section";
import TextButton from "./TextButton";

const PAGE_LENGTH = 30;

/** Lists `failures`, each `{ name, reason }`, a page at a time. */
export default function FailureList({ label, failures }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  return (
    <Section label={label}>
      {failures.slice(0, visibleCount).map(({ name, reason }, index) => (
        <Row key={index} icon="alert-circle" iconColor="danger" label={name} description={reason} />
      ))}
      {failures.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)} />
      )}
    </Section>
  );
}
