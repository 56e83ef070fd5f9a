import { ActivityIndicator } from "react-native";
import { colors } from "../../theme";

export default function Spinner({ label = "Loading", style }) {
  return <ActivityIndicator aria-label={label} color={colors.accent} style={style} />;
}
