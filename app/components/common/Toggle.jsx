import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { motion } from "../../theme";
import styles, { THUMB_TRAVEL } from "./Toggle.styles";

/** Draws a switch. The pressable that contains it carries the role and the state. */
export default function Toggle({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.fadeDuration }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}
