import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { PixelRatio } from "react-native";
import { createPreviewSession } from "../../operations/editor/createPreviewSession";
import { useRuntime } from "../useRuntime";
import { usePreviewPicture } from "./usePreviewPicture";

/** Runs a preview session while mounted. See createPreviewSession for `status`. */
export function usePreviewSession({ boxSize, photoId, isOriginalShown }) {
  const runtime = useRuntime();
  const { picture, firstPageIndex, showPicture } = usePreviewPicture();
  const [status, setStatus] = useState("loading");
  const [retryCount, setRetryCount] = useState(0);
  const sessionRef = useRef(null);
  const showPhoto = useEffectEvent(() =>
    sessionRef.current.showPhoto({ photoId, isOriginalShown }),
  );

  useEffect(() => {
    const session = createPreviewSession(runtime, {
      boxSize,
      pixelRatio: PixelRatio.get(),
      onPicture: showPicture,
      onStatus: setStatus,
    });
    sessionRef.current = session;
    showPhoto();
    return session.dispose;
  }, [runtime, boxSize, showPicture, retryCount]);

  useEffect(() => showPhoto(), [photoId, isOriginalShown]);

  return {
    picture,
    firstPageIndex,
    status,
    previewChanges: (changes) => sessionRef.current.previewChanges(changes),
    setZoom: useCallback((zoom) => sessionRef.current.setZoom(zoom), []),
    retryLoading: () => setRetryCount(retryCount + 1),
  };
}
