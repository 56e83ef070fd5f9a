import { useEffect, useMemo } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { motion } from "../../theme";
import { UNZOOMED } from "../../utils/geometry/zoom";

const TIMING = { duration: motion.enterDuration };

/**
 * The preview's zoom, as worklets over shared values. It resets with `photoId` or `boxSize`.
 * `onSettle(zoom)` must be memoized, and runs on the JavaScript thread after `settleAt`.
 */
export function useZoom({ photoId, boxSize, onSettle }) {
  const scale = useSharedValue(UNZOOMED.scale);
  const x = useSharedValue(UNZOOMED.x);
  const y = useSharedValue(UNZOOMED.y);

  const zoom = useMemo(
    () => ({
      scale,
      x,
      y,
      getValue: () => {
        "worklet";
        return { scale: scale.get(), x: x.get(), y: y.get() };
      },
      setValue: (value) => {
        "worklet";
        scale.set(value.scale);
        x.set(value.x);
        y.set(value.y);
      },
      settleAt: (value) => {
        "worklet";
        scale.set(withTiming(value.scale, TIMING));
        x.set(withTiming(value.x, TIMING));
        y.set(withTiming(value.y, TIMING));
        scheduleOnRN(onSettle, value);
      },
    }),
    [scale, x, y, onSettle],
  );

  useEffect(() => scheduleOnUI(zoom.settleAt, UNZOOMED), [zoom, photoId, boxSize]);

  return zoom;
}
