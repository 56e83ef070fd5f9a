import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "../theme";

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const DRAG_THRESHOLD = 8;

/** Slides a sheet in on mount. `dismissSheet` slides it out and then calls `onClose`. */
export function useSheetMotion(onClose) {
  const { height: hiddenOffset } = useWindowDimensions();
  const offset = useSharedValue(hiddenOffset);

  useEffect(() => {
    offset.set(withSpring(0, motion.sheetSpring));
  }, [offset]);

  const dismissSheet = () => {
    "worklet";
    if (!onClose) return;
    offset.set(
      withTiming(hiddenOffset, { duration: motion.enterDuration }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  };

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onClose))
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismissSheet();
      else offset.set(withSpring(0, motion.sheetSpring));
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / hiddenOffset }));

  return { dismissSheet, dragGesture, panelStyle, backdropStyle };
}
