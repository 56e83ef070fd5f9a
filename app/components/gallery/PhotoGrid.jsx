import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import styles, { COLUMN_COUNT } from "./PhotoGrid.styles";
import PhotoTile from "./PhotoTile";

function renderTile({ item }) {
  return <PhotoTile photo={item} />;
}

function getPhotoId(photo) {
  return photo.id;
}

export default function PhotoGrid({ photos, header }) {
  const listRef = useRef(null);
  const shouldRevealRef = useRef(false);
  const isImporting = useGalleryState((state) => state.importProgress.totalCount > 0);

  useEffect(() => {
    if (isImporting) shouldRevealRef.current = true;
  }, [isImporting]);

  // New photos are appended, so the grid scrolls to the first row that an import adds.
  function revealImportedPhotos() {
    if (shouldRevealRef.current) listRef.current.scrollToEnd({ animated: false });
    shouldRevealRef.current = false;
  }

  return (
    <FlashList
      ref={listRef}
      data={photos}
      numColumns={COLUMN_COUNT}
      renderItem={renderTile}
      keyExtractor={getPhotoId}
      ListHeaderComponent={header}
      onContentSizeChange={revealImportedPhotos}
      contentContainerStyle={styles.grid}
    />
  );
}
