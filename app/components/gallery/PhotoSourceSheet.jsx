import { useRuntime } from "../../hooks/useRuntime";
import { pickPhotos } from "../../operations/photos/pickPhotos";
import Icon from "../common/Icon";
import Row from "../common/Row";
import Section from "../common/Section";
import Sheet from "../common/Sheet";

/** Offers Files beside Android's photo picker, which removes GPS tags and limits the count. */
export default function PhotoSourceSheet({ onClose }) {
  const runtime = useRuntime();
  const { maxSelectionCount } = runtime.services.photoPicker;
  const sources = [
    {
      source: "library",
      icon: "images",
      label: "Photos",
      description: `Up to ${maxSelectionCount} at a time. Android removes their location.`,
    },
    {
      source: "files",
      icon: "folder-open",
      label: "Files",
      description: "A whole shoot at once, with its location kept if you allow it.",
    },
  ];

  function pickFrom(source) {
    onClose();
    return pickPhotos(runtime, source);
  }

  return (
    <Sheet title="Add photos from" onClose={onClose}>
      <Section>
        {sources.map(({ source, ...rowProps }) => (
          <Row key={source} onPress={() => pickFrom(source)} {...rowProps}>
            <Icon name="chevron-forward" size={18} color="textTertiary" />
          </Row>
        ))}
      </Section>
    </Sheet>
  );
}
