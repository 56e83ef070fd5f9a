import { View } from "react-native";
import Icon from "./Icon";
import styles from "./IconTile.styles";

/** An icon on a tinted square. `color` is "accent" or "danger". */
export default function IconTile({ name, color = "accent", isLarge = false }) {
  return (
    <View style={[styles.tile, styles[color], isLarge && styles.large]}>
      <Icon name={name} size={isLarge ? 32 : 19} color={color} />
    </View>
  );
}
