import { View } from "react-native";
import { describeLutTable } from "../../utils/lut/describeLut";
import AppText from "../common/AppText";
import LutBadge from "./LutBadge";
import styles from "./LutFacts.styles";

/** One line with a LUT's type, size and badge. */
export default function LutFacts({ lut, style }) {
  return (
    <View style={[styles.facts, style]}>
      <AppText variant="notice" color="textSecondary" numberOfLines={1} style={styles.text}>
        {describeLutTable(lut)}
      </AppText>
      <LutBadge lut={lut} />
    </View>
  );
}
