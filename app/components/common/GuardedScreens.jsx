import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useIsSheetOpen } from "../../hooks/useIsSheetOpen";
import DoubleTapGuard from "./DoubleTapGuard";

/**
 * Guards the screens whenever a tap puts other controls under the finger: after navigation, when
 * selection starts or ends, and when a sheet closes.
 */
export default function GuardedScreens({ routeIndex, children }) {
  const isSelecting = useGalleryState((state) => state.isSelecting);
  const isCovered = useIsSheetOpen();
  return (
    <>
      {children}
      {!isCovered && <DoubleTapGuard key={`${routeIndex}-${isSelecting}`} />}
    </>
  );
}
