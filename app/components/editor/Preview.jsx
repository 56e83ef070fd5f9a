import { useCallback, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { useComparison } from "../../hooks/editor/useComparison";
import { usePager } from "../../hooks/editor/usePager";
import { usePreviewSession } from "../../hooks/editor/usePreviewSession";
import { useZoom } from "../../hooks/editor/useZoom";
import { NEUTRAL_VALUES } from "../../utils/edit/editValues";
import Badge from "../common/Badge";
import CompareButton from "./CompareButton";
import HistogramControl from "./HistogramControl";
import PhotoStepper from "./PhotoStepper";
import styles from "./Preview.styles";
import PreviewCanvas from "./PreviewCanvas";
import PreviewStatus from "./PreviewStatus";

/** The photo and the controls over it. `ref.previewChanges(changes)` shows a drag in progress. */
export default function Preview({
  ref,
  boxSize,
  photo,
  settings,
  index,
  photoCount,
  onIndexChange,
}) {
  const comparison = useComparison(settings);
  const { isOriginalShown } = comparison;
  const session = usePreviewSession({ boxSize, photoId: photo.id, isOriginalShown });
  const { setZoom } = session;
  const [zoomScale, setZoomScale] = useState(1);

  const handleZoomSettle = useCallback(
    (settledZoom) => {
      setZoomScale(settledZoom.scale);
      setZoom(settledZoom);
    },
    [setZoom],
  );
  const zoom = useZoom({ photoId: photo.id, boxSize, onSettle: handleZoomSettle });
  const pager = usePager({ initialIndex: index, pageCount: photoCount, onIndexChange });

  useImperativeHandle(ref, () => ({
    previewChanges(changes) {
      comparison.hideOriginal();
      session.previewChanges(changes);
    },
  }));

  return (
    <>
      <PreviewCanvas
        label={isOriginalShown ? "Original photo" : "Edited photo"}
        boxSize={boxSize}
        photo={photo}
        session={session}
        zoom={zoom}
        pager={pager}
      />
      <PreviewStatus status={session.status} onRetry={session.retryLoading} />
      <View style={styles.topControls}>
        <CompareButton comparison={comparison} />
        <HistogramControl photo={photo} values={isOriginalShown ? NEUTRAL_VALUES : settings} />
      </View>
      {zoomScale > 1 && (
        <Badge label={`${zoomScale.toFixed(1)}×`} variant="overlay" style={styles.zoomBadge} />
      )}
      {photoCount > 1 && (
        <PhotoStepper index={index} photoCount={photoCount} onSelectIndex={pager.goToIndex} />
      )}
    </>
  );
}
