import { useMemo } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { motion } from "../../theme";
import { getSwipeTarget, resistOverscroll } from "../../utils/geometry/paging";

const TIMING = { duration: motion.enterDuration, easing: Easing.out(Easing.cubic) };

/**
 * The animated `position` of the row of photos, in pages, and the worklets of a swipe. The UI thread
 * owns the index, so quick swipes need not wait for React: change it only with `goToIndex`.
 * `onIndexChange` must be memoized.
 */
export function usePager({ initialIndex, pageCount, onIndexChange }) {
  const position = useSharedValue(initialIndex);
  const index = useSharedValue(initialIndex);
  const swipeStart = useSharedValue(null);

  return useMemo(() => {
    const settleAt = (nextIndex) => {
      "worklet";
      if (nextIndex !== index.get()) scheduleOnRN(onIndexChange, nextIndex);
      swipeStart.set(null);
      index.set(nextIndex);
      position.set(withTiming(nextIndex, TIMING));
    };

    return {
      position,
      goToIndex: (nextIndex) => scheduleOnUI(settleAt, nextIndex),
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
        settleAt(index.get());
      },
      endSwipe: (distance, velocity) => {
        "worklet";
        if (swipeStart.get() === null) return;
        settleAt(getSwipeTarget({ startIndex: index.get(), distance, velocity, pageCount }));
      },
    };
  }, [position, index, swipeStart, pageCount, onIndexChange]);
}
