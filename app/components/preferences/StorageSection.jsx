import { useStorageUsage } from "../../hooks/preferences/useStorageUsage";
import { useRecords } from "../../hooks/useRecords";
import { formatByteCount } from "../../utils/text/formatByteCount";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import Row from "../common/Row";
import Section from "../common/Section";

export default function StorageSection() {
  const usage = useStorageUsage();
  const rows = [
    { key: "photos", icon: "images", label: formatCount(useRecords("photos").length, "photo") },
    { key: "luts", icon: "color-filter", label: formatCount(useRecords("luts").length, "LUT") },
    { key: "previews", icon: "grid", label: "Thumbnails and cache" },
  ];

  return (
    <Section label="Storage used" footnote="Remove finished photos to free up space.">
      {rows.map(({ key, icon, label }) => (
        <Row key={key} accessible icon={icon} label={label}>
          <AppText variant="value" color="textSecondary">
            {usage ? formatByteCount(usage[key]) : "–"}
          </AppText>
        </Row>
      ))}
    </Section>
  );
}
