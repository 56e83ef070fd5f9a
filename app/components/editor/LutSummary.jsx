import { View } from "react-native";
import { useRecord } from "../../hooks/useRecord";
import AppText from "../common/AppText";
import styles from "./LutSummary.styles";

function describeLut({ kind, size, isBuiltIn }) {
  const description = `${kind} LUT · ${size.toLocaleString("en-GB")}-point`;
  return isBuiltIn ? `${description} · Built-in` : description;
}

/** The full name and type of the selected LUT. */
export default function LutSummary({ lutId }) {
  const lut = useRecord("luts", lutId);
  return (
    <View style={styles.summary}>
      <AppText variant="row" numberOfLines={2}>
        {lut ? lut.name : "No LUT"}
      </AppText>
      <AppText variant="notice" color="textTertiary" numberOfLines={1}>
        {lut ? describeLut(lut) : "Choose a look above."}
      </AppText>
    </View>
  );
}
