import { useEffect, useEffectEvent, useState } from "react";
import { useRecord } from "./useRecord";
import { useRuntime } from "./useRuntime";

/**
 * Renders the thumbnail of `photo` with `values`. Until it is ready, `uri` is the previous
 * thumbnail of the same photo, or null. `isVisible()` gives the request its priority.
 */
export function useThumbnail({ photo, values, variant, isVisible }) {
  const { services, thumbnails } = useRuntime();
  const lut = useRecord("luts", values.lutId);
  const thumbnail = { photo, values, lut, variant };
  const photoId = photo?.id ?? null;
  const targetUri = thumbnails.getThumbnailUri(thumbnail);
  const isCached = thumbnails.hasThumbnail(thumbnail);

  const [displayed, setDisplayed] = useState(null);
  const [retriedUri, setRetriedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  if (isCached && displayed?.uri !== targetUri) setDisplayed({ photoId, uri: targetUri });
  if (failedUri !== null && failedUri !== targetUri) setFailedUri(null);
  const hasFailed = failedUri === targetUri;
  const isPending = !hasFailed && displayed?.uri !== targetUri;

  const requestTarget = useEffectEvent(() =>
    thumbnails.requestThumbnail(thumbnail, {
      isVisible,
      onSuccess: () => setDisplayed({ photoId, uri: targetUri }),
      onFailure: () => setFailedUri(targetUri),
    }),
  );
  useEffect(() => (isPending ? requestTarget() : undefined), [isPending, targetUri]);

  // The usual cause of a failure is a full disk, and users free space outside the app.
  useEffect(() => {
    if (!hasFailed) return undefined;
    return services.system.subscribeToForeground(() => setFailedUri(null));
  }, [hasFailed, services]);

  /** Renders a purged file again, and fails when the new file does not load either. */
  function handleError() {
    thumbnails.invalidateThumbnail(thumbnail);
    setDisplayed(null);
    setRetriedUri(targetUri);
    if (retriedUri === targetUri) setFailedUri(targetUri);
  }

  return {
    uri: !hasFailed && displayed?.photoId === photoId ? displayed.uri : null,
    hasFailed,
    handleLoad: () => setRetriedUri(null),
    handleError,
  };
}
