import { useMemo } from "react";
import { View } from "react-native";
import styles from "./Ruler.styles";

const TICK_INTERVAL_COUNT = 20;

/** Draws a slider's ticks, thumb and fill. The fill starts at zero, or at `range.min` above zero. */
export default function Ruler({ range, value, tickColors, isDisabled, style }) {
  const getFraction = (rangeValue) => (rangeValue - range.min) / (range.max - range.min);
  const origin = getFraction(Math.max(0, range.min));
  const position = getFraction(value);
  const neutralIndex = Math.round(getFraction(range.defaultValue) * TICK_INTERVAL_COUNT);
  const ticks = useMemo(() => createTicks(neutralIndex, tickColors), [neutralIndex, tickColors]);
  const fillPosition = {
    left: `${Math.min(origin, position) * 100}%`,
    width: `${Math.abs(position - origin) * 100}%`,
  };

  return (
    <View style={[styles.ruler, style]}>
      {ticks}
      {!isDisabled && <View style={[styles.fill, fillPosition]} />}
      <View
        style={[styles.thumb, isDisabled && styles.disabledThumb, { left: `${position * 100}%` }]}
      />
    </View>
  );
}

function createTicks(neutralIndex, tickColors) {
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => {
    if (index === neutralIndex) return <View key={index} style={styles.neutralTick} />;
    const tint = tickColors && {
      backgroundColor: tickColors[index < neutralIndex ? 0 : 1],
      opacity: 0.4 + Math.abs(index - neutralIndex) / TICK_INTERVAL_COUNT,
    };
    return <View key={index} style={[styles.tick, tint]} />;
  });
}
