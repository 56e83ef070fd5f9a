import { useEffect, useMemo } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "../../theme";
import { getSwipeTarget, resistOverscroll } from "../../utils/geometry/paging";

const TIMING = { duration: motion.enterDuration, easing: Easing.out(Easing.cubic) };

/**
 * The animated `position` of the row of photos, and the worklets of a swipe. Distances are in
 * pages. `onSelectIndex` must be memoized.
 */
export function usePager({ index, pageCount, onSelectIndex }) {
  const position = useSharedValue(index);
  // Ahead of `index` until React has rendered, so a quick second swipe starts from the right page.
  const targetIndex = useSharedValue(index);
  const swipeStart = useSharedValue(null);

  useEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    position.set(withTiming(index, TIMING));
  }, [index, position, targetIndex]);

  return useMemo(
    () => ({
      position,
      startSwipe: () => {
        "worklet";
        swipeStart.set(position.get());
      },
      moveSwipe: (distance) => {
        "worklet";
        if (swipeStart.get() === null) return;
        position.set(resistOverscroll(swipeStart.get() + distance, pageCount));
      },
      cancelSwipe: () => {
        "worklet";
        swipeStart.set(null);
        position.set(withTiming(targetIndex.get(), TIMING));
      },
      endSwipe: (velocity) => {
        "worklet";
        if (swipeStart.get() === null) return;
        const swipe = { startIndex: targetIndex.get(), position: position.get(), velocity };
        const nextIndex = getSwipeTarget({ ...swipe, pageCount });
        swipeStart.set(null);
        targetIndex.set(nextIndex);
        position.set(withTiming(nextIndex, TIMING));
        scheduleOnRN(onSelectIndex, nextIndex);
      },
    }),
    [position, targetIndex, swipeStart, pageCount, onSelectIndex],
  );
}
