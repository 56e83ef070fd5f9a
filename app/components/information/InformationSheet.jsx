import { usePhotoInformation } from "../../hooks/information/usePhotoInformation";
import { formatByteCount } from "../../utils/text/formatByteCount";
import { MAX_NAME_LENGTH, truncateName } from "../../utils/text/names";
import InlineWarning from "../common/InlineWarning";
import Row from "../common/Row";
import Section from "../common/Section";
import Sheet from "../common/Sheet";
import Spinner from "../common/Spinner";
import ExposureFigures from "./ExposureFigures";

const FORMAT_LABELS = { jpeg: "JPEG", heic: "HEIC", png: "PNG", "raw-preview": "RAW" };

function describeFile({ width, height, format }, byteCount) {
  const megapixels = Math.round((width * height) / 1e5) / 10;
  return [
    FORMAT_LABELS[format],
    megapixels && `${megapixels} MP`,
    byteCount && formatByteCount(byteCount),
  ]
    .filter(Boolean)
    .join(" · ");
}

export default function InformationSheet({ photo, onClose }) {
  const { value: information, error } = usePhotoInformation(photo);

  return (
    <Sheet
      title="Information"
      subtitle={truncateName(photo.fileName, MAX_NAME_LENGTH)}
      onClose={onClose}
    >
      {!information && !error && <Spinner label="Reading camera information" />}
      {error && (
        <InlineWarning text="This photo’s file couldn’t be read. Remove the photo and add it again." />
      )}
      {information && <ExposureFigures information={information} />}
      <Section>
        {information && (
          <Row
            icon="camera"
            label={information.camera ?? "No camera information"}
            description={information.lens}
          />
        )}
        {information?.date && <Row icon="calendar" label={information.date} />}
        <Row
          icon="image"
          label={`${photo.width} × ${photo.height}`}
          description={describeFile(photo, information?.byteCount)}
        />
        {information && (
          <Row
            icon="location"
            label={information.hasLocation ? "Has a location" : "No location"}
            description={information.hasLocation ? "You can leave it out when you export." : null}
          />
        )}
      </Section>
    </Sheet>
  );
}
