import { useCallback, useEffect, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { recordPageRow } from "../../rendering/recordPreview";

const createEmptyPicture = () => recordPageRow([], 0);

/** Shared values for the canvas, and `showPicture`, which sets them without a React render. */
export function usePreviewPicture() {
  // The native <Picture> rejects null.
  const [emptyPicture] = useState(createEmptyPicture);
  const picture = useSharedValue(emptyPicture);
  const firstPageIndex = useSharedValue(0);
  const latestPictureRef = useRef(emptyPicture);

  const showPicture = useCallback(
    (nextPicture, nextFirstPageIndex) => {
      const previousPicture = latestPictureRef.current;
      const disposePrevious = () => previousPicture.dispose();
      latestPictureRef.current = nextPicture;
      // One job, so no frame pairs the new picture with the old index. Reading a disposed object
      // throws, so the previous picture is disposed only after the UI thread has replaced it.
      scheduleOnUI(() => {
        "worklet";
        picture.set(nextPicture);
        firstPageIndex.set(nextFirstPageIndex);
        scheduleOnRN(disposePrevious);
      });
    },
    [picture, firstPageIndex],
  );

  // Releases the photos that the last picture retains.
  useEffect(() => () => showPicture(createEmptyPicture(), 0), [showPicture]);

  return { picture, firstPageIndex, showPicture };
}
