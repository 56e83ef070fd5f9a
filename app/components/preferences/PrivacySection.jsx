import Row from "../common/Row";
import Section from "../common/Section";

export default function PrivacySection() {
  return (
    <Section
      label="Privacy"
      footnote="Exports that you save to the photo library follow your own photo sync settings."
    >
      <Row
        icon="phone-portrait"
        label="Everything stays on this phone"
        description="Photos and LUTs are processed here and never sent anywhere. Printlight works fully offline."
      />
      <Row
        icon="eye-off"
        label="No data collected"
        description="There are no accounts, no analytics and no tracking."
      />
      <Row
        icon="cloud-offline"
        label="Left out of backups"
        description="Your photos, edits and LUTs aren’t copied to a cloud backup or a new phone. Keep your own .cube files."
      />
    </Section>
  );
}
