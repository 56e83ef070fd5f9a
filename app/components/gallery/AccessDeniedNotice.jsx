import { View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Row from "../common/Row";
import Section from "../common/Section";
import TextButton from "../common/TextButton";
import styles from "./AccessDeniedNotice.styles";

const TITLE = "Photo access is off";
const MESSAGE =
  "Allow access in Settings so that Printlight can save your edits to the photo library.";

/** Fills the empty gallery, or with `isCompact` sits above the photos, which stay usable. */
export default function AccessDeniedNotice({ isCompact = false }) {
  const { system } = useRuntime().services;

  if (isCompact) {
    return (
      <View style={styles.card}>
        <Section>
          <Row icon="lock-closed" label={TITLE} description={MESSAGE} />
          <TextButton label="Open Settings" onPress={system.openSettings} />
        </Section>
      </View>
    );
  }
  return (
    <EmptyState icon="lock-closed" title={TITLE} message={MESSAGE}>
      <Button variant="secondary" label="Open Settings" onPress={system.openSettings} />
    </EmptyState>
  );
}
