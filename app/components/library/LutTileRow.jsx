import { View } from "react-native";
import LutTile from "./LutTile";
import styles from "./LutTileRow.styles";

export const COLUMN_COUNT = 3;

/** One row of the grid layout. Empty cells keep the tiles of a short row at their width. */
export default function LutTileRow({ luts, ...tileProps }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {luts[index] && <LutTile lut={luts[index]} {...tileProps} />}
        </View>
      ))}
    </View>
  );
}
