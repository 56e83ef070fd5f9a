import { Image } from "expo-image";
import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useRecords } from "../../hooks/useRecords";
import EmptyState from "../common/EmptyState";
import AccessDeniedNotice from "./AccessDeniedNotice";
import styles from "./GalleryContent.styles";
import PhotoGrid from "./PhotoGrid";
import PlaceholderGrid from "./PlaceholderGrid";

const ILLUSTRATION = require("../../../assets/images/empty-gallery.png");

export default function GalleryContent() {
  const photos = useRecords("photos");
  const isAccessDenied = useGalleryState((state) => state.isAccessDenied);
  const importCount = useGalleryState((state) => state.importProgress.totalCount);

  if (photos.length > 0) {
    return (
      <PhotoGrid
        photos={photos}
        header={isAccessDenied ? <AccessDeniedNotice isCompact /> : null}
      />
    );
  }
  if (importCount > 0) return <PlaceholderGrid tileCount={importCount} />;
  if (isAccessDenied) return <AccessDeniedNotice />;
  return (
    <EmptyState
      illustration={
        <Image aria-hidden source={ILLUSTRATION} contentFit="contain" style={styles.illustration} />
      }
      title="No photos yet"
      message="Add one frame or a whole shoot, and give it your own look."
    />
  );
}
