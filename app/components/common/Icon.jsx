import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../../theme";

/** `name` is an Ionicons name without "-outline", and `color` a key of the theme's `colors`. */
export default function Icon({ name, isFilled = false, size = 22, color = "text", style }) {
  return (
    <Ionicons
      aria-hidden
      name={isFilled ? name : `${name}-outline`}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
