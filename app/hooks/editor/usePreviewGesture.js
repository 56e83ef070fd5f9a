import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { getPageWidth } from "../../utils/geometry/paging";
import { getFitRect } from "../../utils/geometry/sizes";
import { clampZoom, DOUBLE_TAP_SCALE, UNZOOMED, zoomAroundPoint } from "../../utils/geometry/zoom";

// A drag that starts this close to a side of the screen belongs to the system's back gesture.
const EDGE_WIDTH = 24;
const MAX_TAP_DISTANCE = 24;
// A smaller zoom is hard to see, yet would turn swipes into pans.
const MIN_SETTLED_SCALE = 1.1;

function settleZoom(zoom) {
  "worklet";
  const value = zoom.getValue();
  zoom.settleAt(value.scale < MIN_SETTLED_SCALE ? UNZOOMED : value);
}

function createDoubleTap(zoom, frame) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      "worklet";
      const value = zoom.getValue();
      zoom.settleAt(
        zoomAroundPoint(value, value.scale > 1 ? 1 : DOUBLE_TAP_SCALE, { x, y }, frame),
      );
    });
}

function createPinch(zoom, pager, frame) {
  return Gesture.Pinch()
    .onStart(pager.cancelSwipe)
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const value = zoom.getValue();
      const point = { x: focalX, y: focalY };
      zoom.setValue(zoomAroundPoint(value, value.scale * scaleChange, point, frame));
    })
    .onEnd(() => {
      "worklet";
      settleZoom(zoom);
    });
}

/** Pans a zoomed photo, and otherwise swipes between photos. */
function createPan(zoom, pager, frame) {
  const pageWidth = getPageWidth(frame.boxSize);
  return Gesture.Pan()
    .averageTouches(true)
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .onStart(({ numberOfPointers }) => {
      "worklet";
      if (numberOfPointers === 1 && zoom.getValue().scale === 1) pager.startSwipe();
    })
    .onChange(({ changeX, changeY, translationX }) => {
      "worklet";
      const { scale, x, y } = zoom.getValue();
      if (scale > 1) zoom.setValue(clampZoom({ scale, x: x + changeX, y: y + changeY }, frame));
      else pager.moveSwipe(-translationX / pageWidth);
    })
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      "worklet";
      settleZoom(zoom);
      if (isSuccess) pager.endSwipe(-translationX / pageWidth, -velocityX / pageWidth);
      else pager.cancelSwipe();
    });
}

/** `zoom` comes from useZoom and `pager` from usePager. */
export function usePreviewGesture({ zoom, pager, boxSize, photo: { width, height } }) {
  return useMemo(() => {
    const frame = { boxSize, photoRect: getFitRect({ width, height }, boxSize) };
    return Gesture.Race(
      createDoubleTap(zoom, frame),
      Gesture.Simultaneous(createPinch(zoom, pager, frame), createPan(zoom, pager, frame)),
    );
  }, [zoom, pager, boxSize, width, height]);
}
